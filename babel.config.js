module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin rewrites its imports so that only the components in use are bundled.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
