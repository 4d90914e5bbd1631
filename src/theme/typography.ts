import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

const { sans, sansMedium, sansSemiBold, serif, serifItalic } = fontFamilies;

export const typography = {
  hero: { fontFamily: serif, fontSize: 44, lineHeight: 54 },
  display: { fontFamily: serif, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: serif, fontSize: 23, lineHeight: 30 },
  heading: { fontFamily: serif, fontSize: 21, lineHeight: 27 },
  button: { fontFamily: serif, fontSize: 19, lineHeight: 24 },
  /** Figures in rings and calendar cells. */
  numeral: { fontFamily: serif, fontSize: 15, lineHeight: 20 },
  prose: { fontFamily: serif, fontSize: 18, lineHeight: 29 },
  quote: { fontFamily: serifItalic, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: sansMedium, fontSize: 16, lineHeight: 22 },
  subtitle: { fontFamily: sans, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: sans, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: sansMedium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: sansMedium, fontSize: 11, lineHeight: 15 },
  capitals: {
    fontFamily: sansSemiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The limit for text in bars that do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The limit for text in a row of seven or more columns. */
export const MAX_GRID_FONT_SCALE = 1.3;

/** The limit for the one-line label of an icon. */
export const MAX_ICON_LABEL_FONT_SCALE = 1.2;

/** As in the system's own styles, text that is large already grows less than body text. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  title: 1.5,
  heading: 1.5,
  button: 1.5,
};
