const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration shared by the app and the project in dev/. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Inline requires evaluate each module on first use instead of at startup.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
