import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { listWeekdays } from '@domain/dates/localDate';

import { formatWeekdayName } from '../../format';
import { WeekStartContext } from '../../WeekStartContext';
import { Text } from '../Text';

type WeekdayNamesProps = { height?: number };

/** Hidden from screen readers, because every cell below it names its date. */
export function WeekdayNames({ height }: WeekdayNamesProps) {
  const weekStart = use(WeekStartContext);
  return (
    <View aria-hidden style={[styles.row, { height }]}>
      {listWeekdays(weekStart).map((weekday) => (
        <Text
          key={weekday}
          variant="detail"
          tone="secondary"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.name}
        >
          {formatWeekdayName(weekday, 'narrow')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
