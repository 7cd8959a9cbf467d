const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android, which is only a few hundred full lists.
const DATABASE_MB = '100';

module.exports = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => ({
    ...config,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_MB,
    ),
  }));
