const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage holds 6 MB on Android by default, which about 15,000 rides would fill. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "256",
    );
    return gradleConfig;
  });
};
