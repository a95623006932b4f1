const { withPodfileProperties, withXcodeProject } = require('expo/config-plugins');

/** Sets the minimum iOS version of the app and its pods. */
module.exports = function withIosDeploymentTarget(config, { version }) {
  const configWithPodfile = withPodfileProperties(config, (modConfig) => {
    modConfig.modResults['ios.deploymentTarget'] = version;
    return modConfig;
  });
  return withXcodeProject(configWithPodfile, (modConfig) => {
    modConfig.modResults.updateBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', version);
    return modConfig;
  });
};
