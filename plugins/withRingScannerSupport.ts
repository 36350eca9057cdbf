import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** A scanner that connects changes the `navigation` configuration, which would recreate the activity. */
const withRingScannerSupport: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|'));
    attributes['android:configChanges'] = [...configChanges.add('navigation')].join('|');
    return modConfig;
  });

export default withRingScannerSupport;
