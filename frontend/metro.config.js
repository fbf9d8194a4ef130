const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const METRO_NON_INLINED_MODULES = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'];

// Expo's default configuration, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

config.transformer.getTransformOptions = async () => ({
  transform: {
    // React Native's default. Expo's module transform adds a getter function per export, which enlarges the bytecode.
    experimentalImportSupport: false,
    // Evaluates each module on first use, so that launch does not pay for screens and parsers that are not open.
    inlineRequires: true,
    // Metro resolves one inlined import of @sentry/core to its CommonJS build, which would bundle the package twice.
    nonInlinedRequires: [...METRO_NON_INLINED_MODULES, '@sentry/core'],
  },
});

module.exports = config;
