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
export const TONES = [
  'text',
  'secondary',
  'muted',
  'accent',
  'danger',
  'success',
  'event',
  'todo',
  'diary',
  'onFill',
  'onGold',
] as const;

export type Tone = (typeof TONES)[number];

function buildTheme(scheme: ColorScheme) {
  const isDark = scheme === 'dark';
  const colors = isDark ? darkColors : lightColors;
  const visionColors = isDark ? darkVisionColors : lightVisionColors;
  const moodColors: Record<number, string> = {
    1: visionColors.violet,
    2: visionColors.sky,
    3: colors.muted,
    4: visionColors.teal,
    5: visionColors.gold,
  };
  return {
    scheme,
    colors,
    visionColors,
    /** An entry without a mood has the diary's color. */
    getMoodColor: (mood: number | null) => moodColors[mood ?? 0] ?? colors.diary,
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
