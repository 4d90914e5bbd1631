const { withProjectBuildGradle } = require('expo/config-plugins');

const REPOSITORY_BLOCK = `
allprojects {
  repositories {
    maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
  }
}
`;

/**
 * Declares the Maven repository that ships inside Notifee's package. Notifee adds it too late for
 * Gradle's configure-on-demand mode, and the build then cannot resolve `app.notifee:core`.
 */
module.exports = function withNotifeeRepository(config) {
  return withProjectBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(REPOSITORY_BLOCK)) {
      gradleConfig.modResults.contents += REPOSITORY_BLOCK;
    }
    return gradleConfig;
  });
};
