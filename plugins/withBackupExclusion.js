const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/**
 * Excludes the iOS document directory, which holds the saved areas, from iCloud and computer
 * backups. expo-file-system has no API for this attribute, so the app delegate sets it at launch.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc:
        '    try? (URL.documentsDirectory as NSURL).setResourceValue(true, forKey: .isExcludedFromBackupKey)',
      anchor: /super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
