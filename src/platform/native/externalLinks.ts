import { Linking, Platform } from 'react-native';
import type { ExternalLinks } from '../device';

export const externalLinks: ExternalLinks = {
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to the Location Services switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  async openMaps({ lat, lng }, label) {
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
    const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
    await Linking.openURL(
      Platform.OS === 'android'
        ? `geo:${point}?q=${point}(${encodedLabel})`
        : `https://maps.apple.com/?ll=${point}&q=${encodedLabel}`,
    );
  },
};
