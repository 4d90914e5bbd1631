import { createContext, use, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { darkTheme, lightTheme, type Theme, type ThemePreference } from './theme';

/** The window width, divided by the font scale, below which a row has room for one text column. */
const MIN_SCALED_WIDTH = 280;

/** The same measure, below which a row has no room for optional labels and badges. */
const MIN_REGULAR_SCALED_WIDTH = 360;

const ThemeContext = createContext(darkTheme);
const LargeTextContext = createContext(false);
const NarrowWindowContext = createContext(false);

type ThemeProviderProps = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const { width, fontScale } = useWindowDimensions();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      <LargeTextContext value={width / fontScale < MIN_SCALED_WIDTH}>
        <NarrowWindowContext value={width / fontScale < MIN_REGULAR_SCALED_WIDTH}>
          {children}
        </NarrowWindowContext>
      </LargeTextContext>
    </ThemeContext>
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

/** True when the text is so large for the window that texts side by side should be stacked. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}

/** A `numberOfLines` that shows about as many words with large text as `lineCount` does without. */
export function useLineCount(lineCount: number): number {
  return useIsLargeText() ? 2 * lineCount : lineCount;
}

/** True on a small phone, and on any phone with enlarged text. */
export function useIsNarrowWindow(): boolean {
  return use(NarrowWindowContext);
}
