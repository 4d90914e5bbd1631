import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme, type ThemePreference } from './theme';

const ThemeContext = createContext(darkTheme);

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}

type DarkThemeScopeProps = { children: ReactNode };

/** Forces the dark palette on content drawn over art, which is dark in both themes. */
export function DarkThemeScope({ children }: DarkThemeScopeProps) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
