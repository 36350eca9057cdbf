import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The attribute covers everything under the directory, including files that exist already.
const LAUNCH_STATEMENT = `    do {
      var documentDirectory = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: error=%@", error.localizedDescription)
    }`;

/**
 * Keeps the databases and evidence files, which are in the document directory, out of iCloud and
 * computer backups. AsyncStorage excludes its own directory.
 */
const withoutIosBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: LAUNCH_STATEMENT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutIosBackup;
