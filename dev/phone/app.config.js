const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } =
  require('../../app.json').expo;

// Native settings are absent: a development build is compiled from the root project, and finds this one by its slug.
module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  icon: '../../assets/app/icon.png',
};
