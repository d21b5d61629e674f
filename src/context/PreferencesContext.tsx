import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { DEFAULT_LANGUAGE, i18n, isLanguage, type Language } from '../i18n';

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** Settings of the device, shared by all of its accounts. */
interface Preferences {
  themePreference: ThemePreference;
  language: Language;
  setThemePreference: (themePreference: ThemePreference) => void;
  setLanguage: (language: Language) => void;
}

const THEME_KEY = 'preferences.theme';
const LANGUAGE_KEY = 'preferences.language';

const PreferencesContext = createContext<Preferences | null>(null);

function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? DEFAULT_LANGUAGE
  );
}

export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const [isLoaded, setIsLoaded] = useState(false);
  const [themePreference, setThemePreference] = useState<ThemePreference>('system');
  const [language, setLanguage] = useState(DEFAULT_LANGUAGE);

  useEffect(() => {
    async function loadPreferences(): Promise<void> {
      // A storage read error leaves the defaults in place instead of blocking the launch.
      const [storedTheme, storedLanguage] = await Promise.all(
        [THEME_KEY, LANGUAGE_KEY].map((key) => AsyncStorage.getItem(key).catch(() => null)),
      );
      const initialLanguage = isLanguage(storedLanguage) ? storedLanguage : getDeviceLanguage();
      await i18n.changeLanguage(initialLanguage);
      setLanguage(initialLanguage);
      setThemePreference(THEME_PREFERENCES.find((value) => value === storedTheme) ?? 'system');
      setIsLoaded(true);
    }
    void loadPreferences();
  }, []);

  const preferences = useMemo<Preferences>(
    () => ({
      themePreference,
      language,
      setThemePreference: (value) => {
        setThemePreference(value);
        void AsyncStorage.setItem(THEME_KEY, value);
      },
      setLanguage: (value) => {
        setLanguage(value);
        void i18n.changeLanguage(value);
        void AsyncStorage.setItem(LANGUAGE_KEY, value);
      },
    }),
    [themePreference, language],
  );

  return isLoaded ? <PreferencesContext value={preferences}>{children}</PreferencesContext> : null;
}

export function usePreferences(): Preferences {
  const preferences = useContext(PreferencesContext);
  if (!preferences) throw new Error('usePreferences requires a PreferencesProvider ancestor');
  return preferences;
}
