const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Expo applies the plugin of expo-dev-client whenever it resolves, although only another workspace depends on it. That
 * adds a development URL scheme and a Bonjour service. Expo runs one plugin per name, so this empty one replaces it.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
