import { radius, spacing } from '@/theme/tokens';

const BAND_HEIGHT = 10;
const DOT_SIZE = 6;

export const BAND_OPACITY = 0.26;

export const DOT_SHAPE = { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill };

/** Valid both as React Native styles and as CSS. */
export const DOTS_LAYOUT = {
  row: {
    height: BAND_HEIGHT,
    display: 'flex',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xxs + 1,
  },
  // The padding on the opposite side keeps the dots centered under the number.
  bandStart: {
    marginLeft: spacing.sm,
    paddingRight: spacing.sm,
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
  },
  bandEnd: {
    marginRight: spacing.sm,
    paddingLeft: spacing.sm,
    borderTopRightRadius: radius.small,
    borderBottomRightRadius: radius.small,
  },
} as const;
