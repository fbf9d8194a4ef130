const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

// Evaluates each module on first use, so that launch does not pay for screens and parsers that are not open.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
