const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager declares the `fetch` background mode. The sync task needs only `processing`. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
