import { Linking, Platform } from 'react-native';
import { externalLinks } from './externalLinks';

it("hands the coordinates and an escaped label to the platform's maps app", async () => {
  await externalLinks.openMaps({ lat: -12.08, lng: -77.03 }, 'Muñoz & Co (#2)');
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      android: 'geo:-12.080000,-77.030000?q=-12.080000,-77.030000(Mu%C3%B1oz%20%26%20Co%20%232)',
      ios: 'https://maps.apple.com/?ll=-12.080000,-77.030000&q=Mu%C3%B1oz%20%26%20Co%20%232',
    }),
  );
});

it("opens the location switch on Android and the app's settings on iOS", async () => {
  await externalLinks.openLocationSettings();
  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.select({
      android: [[['android.settings.LOCATION_SOURCE_SETTINGS']], []],
      ios: [[], [[]]],
    }),
  );
});
