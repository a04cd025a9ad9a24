const { withInfoPlist } = require('expo/config-plugins');

/**
 * Adds the TV scene to the scene manifest that expo-build-properties writes for `ios.enableSceneSupport`.
 * Mods run in reverse order, so this plugin is listed before that one.
 */
module.exports = function withExternalDisplayScene(config) {
  return withInfoPlist(config, (plistConfig) => {
    const sceneConfigurations = plistConfig.modResults.UIApplicationSceneManifest?.UISceneConfigurations;
    if (!sceneConfigurations) {
      throw new Error(
        'UIApplicationSceneManifest is missing: list withExternalDisplayScene before expo-build-properties and set ios.enableSceneSupport',
      );
    }
    sceneConfigurations.UIWindowSceneSessionRoleExternalDisplayNonInteractive = [
      { UISceneConfigurationName: 'External Display', UISceneDelegateClassName: 'ExternalDisplaySceneDelegate' },
    ];
    return plistConfig;
  });
};
