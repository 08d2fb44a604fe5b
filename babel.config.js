module.exports = {
  presets: ['babel-preset-expo'],
  // These rewrite the imports of Paper, and the HTML renderer's imports of Ramda, so that only the modules
  // in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel', 'ramda'] } },
};
