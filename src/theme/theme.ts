import {
  applyOpacity,
  darkColors,
  darkVisionColors,
  lightColors,
  lightVisionColors,
} from './colors';
import { opacity, radius, sizes, spacing } from './tokens';
import { typography } from './typography';

type ColorScheme = 'dark' | 'light';

export type ThemePreference = ColorScheme | 'system';

/** The colors that text and icons take. */
export type Tone =
  | 'text'
  | 'secondary'
  | 'muted'
  | 'accent'
  | 'danger'
  | 'success'
  | 'event'
  | 'todo'
  | 'diary'
  | 'onFill'
  | 'onGold';

function buildTheme(scheme: ColorScheme) {
  const isDark = scheme === 'dark';
  return {
    scheme,
    colors: isDark ? darkColors : lightColors,
    visionColors: isDark ? darkVisionColors : lightVisionColors,
    /** Values for the `boxShadow` style. */
    shadows: {
      floating: `0 6px 22px ${isDark ? applyOpacity('#000000', 0.55) : applyOpacity('#4A3510', 0.2)}`,
      glow: `0 2px 18px ${applyOpacity(darkColors.accent, 0.3)}`,
    },
    spacing,
    radius,
    sizes,
    opacity,
    typography,
  };
}

export type Theme = ReturnType<typeof buildTheme>;

export const darkTheme = buildTheme('dark');
export const lightTheme = buildTheme('light');
