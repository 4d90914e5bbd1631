import { StyleSheet, View } from 'react-native';

import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import { listDates, type DateRange } from '@domain/dates/localDate';

import { DayCell } from './DayCell';
import { WEEK_HEIGHT, WEEKDAY_ROW_HEIGHT } from './gridMetrics';

type WeekRowProps = { week: DateRange };

export function WeekRow({ week }: WeekRowProps) {
  return (
    <>
      <WeekdayNames height={WEEKDAY_ROW_HEIGHT} />
      <View style={styles.row}>
        {listDates(week).map((date) => (
          <DayCell key={date} date={date} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { height: WEEK_HEIGHT, flexDirection: 'row' } });
