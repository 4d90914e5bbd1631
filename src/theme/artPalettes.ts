import type { VisionColor } from '@domain/records/constants';

import { darkColors, darkVisionColors } from './colors';

/** From the brightest to the darkest. Distant layers take the brighter tones. */
export type ArtTone = 'light' | 'tint' | 'haze' | 'far' | 'middle' | 'near' | 'sky' | 'shadow';

export type ArtPalette = Record<ArtTone, string>;

const NIGHT_TONES = { sky: '#0E1130', shadow: '#070A16' };

/** Illustrations are night scenes in both themes. */
export const ART_PALETTES: Record<VisionColor, ArtPalette> = {
  gold: {
    ...NIGHT_TONES,
    light: '#FFF4D6',
    tint: darkVisionColors.gold,
    haze: '#8A5240',
    far: '#4E2E3E',
    middle: '#2C1B36',
    near: '#171029',
  },
  violet: {
    ...NIGHT_TONES,
    light: '#F3EDFF',
    tint: darkVisionColors.violet,
    haze: '#5F449E',
    far: '#372A6B',
    middle: '#211A49',
    near: '#12102E',
  },
  rose: {
    ...NIGHT_TONES,
    light: '#FFECF3',
    tint: darkVisionColors.rose,
    haze: '#853D6E',
    far: '#4D2553',
    middle: '#2C183E',
    near: '#180F2A',
  },
  teal: {
    ...NIGHT_TONES,
    light: '#E4FFF9',
    tint: darkVisionColors.teal,
    haze: '#256A73',
    far: '#184155',
    middle: '#11283F',
    near: '#0A172A',
  },
  sky: {
    ...NIGHT_TONES,
    light: '#EAF4FF',
    tint: darkVisionColors.sky,
    haze: '#335B9C',
    far: '#1F386D',
    middle: '#15234B',
    near: '#0C1430',
  },
  ember: {
    ...NIGHT_TONES,
    light: '#FFEFDF',
    tint: darkVisionColors.ember,
    haze: '#94403F',
    far: '#58253A',
    middle: '#321731',
    near: '#1B0E24',
  },
};

/** For the sky of achieved goals. Its `shadow` blends into the dark page. */
export const NIGHT_SKY_PALETTE: ArtPalette = {
  light: '#FFF4D6',
  tint: darkVisionColors.violet,
  haze: '#A85A4A',
  far: '#40244F',
  middle: '#231636',
  near: '#0E0C20',
  sky: '#1A1745',
  shadow: darkColors.page,
};
