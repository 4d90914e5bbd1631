import { StyleSheet, View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import { formatWeekdayName } from '@/shared/format';
import { MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { listWeekdays } from '@domain/dates/localDate';

import { WEEKDAY_ROW_HEIGHT } from './gridMetrics';

/** Hidden from screen readers, because every cell names its weekday. */
export function WeekdayNames() {
  const weekStart = useAppSelector(selectWeekStart);
  return (
    <View aria-hidden style={styles.row}>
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
  row: { height: WEEKDAY_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
