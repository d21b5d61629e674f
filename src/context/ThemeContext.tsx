import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../theme';
import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext<Theme>(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { themePreference } = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/**
 * Declares a file's themed styles and returns the hook that reads them:
 * `const useStyles = makeStyles(({ colors }) => ({ row: { backgroundColor: colors.surface } }));`
 */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
