const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises the size limit of AsyncStorage's database on Android, which is 6 MB by default.
 * @type {import('expo/config-plugins').ConfigPlugin<{ megabytes: number }>}
 */
module.exports = function withAsyncStorageLimit(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradleConfig;
  });
};
