import type { DAY_NUMBER_SIZES } from './gridMetrics';

export const RING_WIDTH = 2;
export const RING_OPACITY = 0.8;

/** The space between a ring and the selection inside it. */
export const RING_GAP = 1;

export const NUMBER_TONES = {
  selected: 'onGold',
  today: 'accent',
  outside: 'muted',
  plain: 'text',
} as const;

export const NUMBER_TEXT_VARIANTS = { regular: 'numeral', small: 'label' } as const;

export type DayNumberVariant = keyof typeof NUMBER_TONES;

export type DayNumberProps = {
  day: number;
  variant: DayNumberVariant;
  size: keyof typeof DAY_NUMBER_SIZES;
  ringProgress: number | null;
};
