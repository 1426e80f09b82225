module.exports = {
  presets: ['babel-preset-expo'],
  // Bundles only those of Paper's components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
