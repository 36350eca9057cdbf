import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { Text } from 'react-native';
import { useLanguage } from '../i18n/i18n';
import { createMemoryKeyValueStorage } from '../services/testing/nodePlatform';
import { useTheme } from '../theme/theme';
import { DevicePreferencesProvider, useDevicePreferences } from './DevicePreferencesContext';
import { createSessionFixture } from './testing/sessionFixture';
import { UserPreferencesProvider } from './UserPreferencesProvider';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const setSystemTheme = jest.fn();

function AppearanceProbe() {
  const { setLanguage } = useDevicePreferences();
  return (
    <Text
      testID="probe"
      onPress={() => setLanguage('es')}
    >{`${useLanguage()} ${useTheme().scheme}`}</Text>
  );
}

/** Without `userSettings`, renders as the signed-out screens do. */
async function renderProbe(keyValueStorage, userSettings?) {
  const { stores, wrapper } = createSessionFixture({
    platform: { keyValueStorage, setSystemTheme },
  });
  stores.settings.setState(userSettings ?? {});
  const probe = <AppearanceProbe />;
  render(
    <DevicePreferencesProvider>
      {userSettings ? <UserPreferencesProvider>{probe}</UserPreferencesProvider> : probe}
    </DevicePreferencesProvider>,
    { wrapper },
  );
  await act(async () => {});
  return screen.getByTestId('probe');
}

const setSystemLanguages = (languageCodes) =>
  jest.mocked(useLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

beforeEach(() => setSystemLanguages(['en']));

it.each([
  [['qu', 'es', 'en'], 'es light'],
  [['pt'], 'en light'],
])('uses the first supported language of %j, else English', async (languageCodes, expectedText) => {
  setSystemLanguages(languageCodes);
  expect(await renderProbe(createMemoryKeyValueStorage())).toHaveTextContent(expectedText);
});

it("applies the sign-in screen's choice unless the user saved a language", async () => {
  const storage = createMemoryKeyValueStorage();
  fireEvent.press(await renderProbe(storage));
  expect(await renderProbe(storage, { language: null })).toHaveTextContent('es light');
  expect(await renderProbe(storage, { language: 'en' })).toHaveTextContent('en light');
});

it("keeps a user's language and theme on the lock screen, but not for the next user", async () => {
  const storage = createMemoryKeyValueStorage();
  await renderProbe(storage, { language: 'es', theme: 'dark' });
  expect(await renderProbe(storage)).toHaveTextContent('es dark');
  expect(await renderProbe(storage, {})).toHaveTextContent('en light');
});

it('opens with the defaults when the stored preferences are corrupt and the disk is full', async () => {
  const storage = {
    getItem: async () => '{"state":',
    setItem: () => Promise.reject(new Error('SQLITE_FULL')),
  };
  expect(await renderProbe(storage, {})).toHaveTextContent('en light');
});

it("applies each user's theme to the system's own views", async () => {
  const storage = createMemoryKeyValueStorage();
  await renderProbe(storage, { theme: 'dark' });
  expect(setSystemTheme).toHaveBeenLastCalledWith('dark');
  await renderProbe(storage, {});
  expect(setSystemTheme).toHaveBeenLastCalledWith('system');
});
