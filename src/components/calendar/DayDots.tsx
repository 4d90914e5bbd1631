import { View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { DayMarks } from '@domain/calendar/dayMarks';

import { Dot } from './Dot';

const BAND_HEIGHT = 10;
const BAND_OPACITY = 0.26;

type DayDotsProps = Pick<DayMarks, 'dots' | 'busyness' | 'band'> & { isFaint: boolean };

/** The dots, over the band of an event that spans days. */
export function DayDots({ dots, busyness, band, isFaint }: DayDotsProps) {
  const styles = useStyles();
  return (
    <View
      testID={band ? 'band' : undefined}
      style={[
        styles.row,
        band && styles.band,
        band?.isStart && styles.bandStart,
        band?.isEnd && styles.bandEnd,
        isFaint && styles.faint,
      ]}
    >
      {dots.map((kind) => (
        <Dot key={kind} kind={kind} elongation={kind === 'event' ? busyness : 0} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  row: {
    height: BAND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: spacing.xxs + 1,
  },
  band: { backgroundColor: applyOpacity(colors.event, BAND_OPACITY) },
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
  faint: { opacity: opacity.disabled },
}));
