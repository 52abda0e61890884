const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION_SOURCE = `    var documentsUrl = URL.documentsDirectory
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/**
 * Keeps the photos and databases out of iOS backups, as `allowBackup: false` does on Android. A backup would keep
 * files that the user has deleted, and restoring one would send an old outbox again.
 */
module.exports = function withoutIosBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'handseal-backup-exclusion',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
