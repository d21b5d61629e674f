import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { i18n } from '../i18n';
import { PreferencesProvider, usePreferences } from './PreferencesContext';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'de' }, { languageCode: 'en' }],
}));

async function renderPreferences() {
  const { result } = renderHook(usePreferences, { wrapper: PreferencesProvider });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

beforeEach(() => AsyncStorage.clear());

it('starts in the first supported language of the device', async () => {
  await renderPreferences();

  expect(i18n.language).toBe('en');
});

it('restores the chosen theme and language after a relaunch', async () => {
  const preferences = await renderPreferences();
  await act(async () => {
    preferences.current.setThemePreference('dark');
    preferences.current.setLanguage('tr');
  });

  const restored = await renderPreferences();

  expect(restored.current).toMatchObject({ themePreference: 'dark', language: 'tr' });
});

it('ignores an invalid stored theme', async () => {
  await AsyncStorage.setItem('preferences.theme', 'sepia');

  expect((await renderPreferences()).current.themePreference).toBe('system');
});
