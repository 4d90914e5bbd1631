import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform } from 'react-native';

import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useTheme } from '@/theme/ThemeProvider';

type SystemChromeProps = { children: ReactNode };

/** Applies the theme to the system's bars and dialogs, the window and the navigators' backgrounds. */
export function SystemChrome({ children }: SystemChromeProps) {
  const { scheme, colors } = useTheme();
  const [themePreference] = useDeviceSetting('themePreference');
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
