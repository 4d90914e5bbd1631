import type { VisionColor } from '@domain/records/constants';

/** `hexColor` is `#RRGGBB` and `opacity` is 0–1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

const GOLD = '#F2B650';
const DARK_GOLD = '#8A5606';
const IVORY = '#F5E9CE';
const NAVY = '#1D2033';

export const darkColors = {
  page: '#060913',
  card: '#0D1426',
  /** Toasts and menus that float over cards. */
  raised: '#1A2340',
  field: '#060913',
  thumb: '#FFFDF8',
  scrim: applyOpacity('#02040A', 0.72),

  text: IVORY,
  secondary: '#C2B38E',
  muted: '#97A0B8',
  accent: GOLD,
  danger: '#F58C78',
  success: '#8FCB86',
  event: '#6FB1FF',
  todo: GOLD,
  diary: '#F07FAE',
  /** Content on a solid fill of an accent, status or vision color. */
  onFill: '#120C02',
  /** Content on the gold gradient, which is the same in both themes. */
  onGold: '#1C1204',

  cardBorder: applyOpacity(GOLD, 0.22),
  controlBorder: applyOpacity(IVORY, 0.24),
  divider: applyOpacity(IVORY, 0.1),
  /** The unfilled part of rings, bars and grids. */
  track: applyOpacity(IVORY, 0.13),
  /** The background of a selected control. */
  accentTint: applyOpacity(GOLD, 0.12),
};

export type Colors = typeof darkColors;

export const lightColors: Colors = {
  page: '#FAF5EA',
  card: '#FFFDF8',
  raised: '#FFFFFF',
  field: '#FFFFFF',
  thumb: '#FFFFFF',
  scrim: applyOpacity(NAVY, 0.5),

  text: NAVY,
  secondary: '#5E5540',
  muted: '#62697D',
  accent: DARK_GOLD,
  danger: '#B3382A',
  success: '#2F6F33',
  event: '#1F62B8',
  todo: DARK_GOLD,
  diary: '#B02E6A',
  onFill: '#FFFFFF',
  onGold: darkColors.onGold,

  cardBorder: applyOpacity(DARK_GOLD, 0.22),
  controlBorder: applyOpacity(NAVY, 0.26),
  divider: applyOpacity(NAVY, 0.1),
  track: applyOpacity(NAVY, 0.11),
  accentTint: applyOpacity(GOLD, 0.16),
};

/** Art uses these in both themes. */
export const darkVisionColors: Record<VisionColor, string> = {
  gold: GOLD,
  violet: '#A98BFF',
  rose: '#F07FAE',
  teal: '#52CDBD',
  sky: '#6FB1FF',
  ember: '#FF8A5B',
};

export const lightVisionColors: Record<VisionColor, string> = {
  gold: DARK_GOLD,
  violet: '#6644CC',
  rose: '#B02E6A',
  teal: '#0B6E63',
  sky: '#1F62B8',
  ember: '#AC4213',
};

export const GOLD_GRADIENT = ['#FFDF92', GOLD, '#D9982F'] as const;
