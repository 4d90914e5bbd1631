import TriangleExclamation from '@lucide/icons/icons/triangle-exclamation-point';
import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetaItem } from '@/shared/components/MetaItem';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { ItemEntry } from '@domain/calendar/timeline';
import type { LocalDate } from '@domain/dates/localDate';
import { fromMinuteOfDay, MINUTES_PER_DAY } from '@domain/dates/localTime';

import { CalendarItemRow } from './CalendarItemRow';
import { Draggable } from './drag/Draggable';
import { TIME_COLUMN_WIDTH, TimeColumn } from '../events/EventTimes';

type TimelineRowProps = { entry: ItemEntry; date: LocalDate };

function describeClash(titles: readonly string[]): string {
  return `Clashes with ${titles.length === 1 ? titles[0] : `${titles.length} others`}`;
}

/** Compares by value, because a change to one item of a day rebuilds every `entry`. */
export const TimelineRow = memo(function TimelineRow({
  entry: { item, interval, clashTitles },
  date,
}: TimelineRowProps) {
  const isLargeText = useIsLargeText();
  const timeColumn = interval && !isLargeText && (
    <TimeColumn
      start={fromMinuteOfDay(interval.start)}
      end={interval.end > interval.start ? fromMinuteOfDay(interval.end % MINUTES_PER_DAY) : null}
    />
  );
  return (
    <Draggable item={item} sourceDate={date}>
      <CalendarItemRow item={item} contextDate={date} timeColumn={timeColumn} />
      {clashTitles.length > 0 && (
        <View style={[styles.clash, !isLargeText && styles.indented]}>
          <MetaItem icon={TriangleExclamation} tone="danger" label={describeClash(clashTitles)} />
        </View>
      )}
    </Draggable>
  );
}, dequal);

const styles = StyleSheet.create({
  clash: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    marginTop: -spacing.xs,
    pointerEvents: 'none',
  },
  indented: { marginLeft: TIME_COLUMN_WIDTH + spacing.xs + 1 },
});
