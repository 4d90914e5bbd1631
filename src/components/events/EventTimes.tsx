import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { formatTime } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText } from '@/theme/ThemeProvider';
import type { CalendarEvent } from '@domain/records/types';

// The column is as wide as the locale's longest time, so that the bars of all rows line up.
const COLUMN_WIDTH = formatTime('22:00').length > '22:00'.length ? 62 : 44;

type EventTimesProps = { event: CalendarEvent };

/** The colored bar that marks a row as an event, after its times if there is room for them. */
export function EventTimes({ event: { start_time, end_time } }: EventTimesProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && (
        <View style={styles.times}>
          <Text variant="label">{start_time ? formatTime(start_time) : 'All day'}</Text>
          {end_time !== null && (
            <Text variant="detail" tone="secondary">
              {formatTime(end_time)}
            </Text>
          )}
        </View>
      )}
      <View style={styles.bar} />
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  times: { minWidth: COLUMN_WIDTH, marginRight: -spacing.xs },
  bar: {
    width: 3,
    alignSelf: 'stretch',
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.event,
  },
}));
