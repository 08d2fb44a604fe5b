const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires a module runs when one of its exports is first used, and not at start-up.
// An import without bindings, such as `import './installCrypto'`, still runs in source order.
// Babel's import transform gives 0.26 MB less bytecode than Expo's, which defines a getter for each export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
