import { View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { DayMarks } from '@domain/calendar/dayMarks';

import { BAND_OPACITY, DOTS_LAYOUT } from './dayDotsStyle';
import { Dot } from './Dot';

export type DayDotsProps = Pick<DayMarks, 'dots' | 'band'> & { isFaint: boolean };

/** The dots, over the band of an event that spans days. */
export function DayDots({ dots, band, isFaint }: DayDotsProps) {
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
        <Dot key={kind} kind={kind} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity }) => ({
  ...DOTS_LAYOUT,
  band: { backgroundColor: applyOpacity(colors.event, BAND_OPACITY) },
  faint: { opacity: opacity.disabled },
}));
