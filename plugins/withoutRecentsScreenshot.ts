import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// Before Android 13 the only means is FLAG_SECURE, which also blocks screenshots.
const ON_CREATE_STATEMENT = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }`;

/** Keeps customer data out of Android's app switcher, whose snapshot outlasts the inactivity timeout. */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ON_CREATE_STATEMENT,
      tag: 'recents-screenshot',
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });

export default withoutRecentsScreenshot;
