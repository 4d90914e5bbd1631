import { PixelRatio, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { formatTime } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText } from '@/theme/ThemeProvider';
import type { LocalTime } from '@domain/dates/localTime';
import { endsAtMidnight, type OccurrenceSummary } from '@domain/events/occurrences';

// The column is as wide as the locale's longest time, so that the bars of all rows line up.
export const TIME_COLUMN_WIDTH =
  (formatTime('22:00').length > '22:00'.length ? 62 : 44) * PixelRatio.getFontScale();

type TimeColumnProps = { start: LocalTime | null; end: LocalTime | null };

export function TimeColumn({ start, end }: TimeColumnProps) {
  const styles = useStyles();
  return (
    <View style={styles.times}>
      <Text variant="label">{start ? formatTime(start) : 'All day'}</Text>
      {end !== null && (
        <Text variant="detail" tone="secondary">
          {formatTime(end)}
        </Text>
      )}
    </View>
  );
}

type EventTimesProps = { event: OccurrenceSummary['event']; color: string };

/** The colored bar that marks a row as an event, after its times if there is room for them. */
export function EventTimes({ event, color }: EventTimesProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const endTime = endsAtMidnight(event) ? event.continuation_end_time : event.end_time;
  return (
    <>
      {!isLargeText && <TimeColumn start={event.start_time} end={endTime} />}
      <View style={[styles.bar, { backgroundColor: color }]} />
    </>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  times: { minWidth: TIME_COLUMN_WIDTH, marginRight: -spacing.xs },
  bar: { width: 3, alignSelf: 'stretch', marginVertical: spacing.xs, borderRadius: radius.pill },
}));
