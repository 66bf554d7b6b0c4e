const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** The Metro configuration of the phone app and of the preview. */
exports.createMetroConfig = projectRoot => {
  const config = getDefaultConfig(projectRoot);
  // A module is then evaluated at its first use, so launch skips the screens and sheets that are not shown.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Uniwind resolves these paths against the working directory, which is the repository root.
  return withUniwindConfig(config, {
    cssEntryFile: './src/global.css',
    dtsFile: './src/uniwind.d.ts',
  });
};
