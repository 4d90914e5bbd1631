import { StyleSheet, View } from 'react-native';

import { listDates, type DateRange } from '@domain/dates/localDate';

import { DayCell } from './DayCell';
import { WEEK_HEIGHT } from './gridMetrics';

type WeekRowProps = { week: DateRange };

export function WeekRow({ week }: WeekRowProps) {
  return (
    <View style={styles.row}>
      {listDates(week).map((date) => (
        <DayCell key={date} date={date} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: WEEK_HEIGHT, flexDirection: 'row' } });
