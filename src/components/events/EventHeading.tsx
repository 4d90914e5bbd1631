import { View } from 'react-native';

import { useEventColor } from '@/hooks/events/useEventColor';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { formatDuration, formatLongDate } from '@/shared/format';
import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { countDaysBetween, type LocalDate } from '@domain/dates/localDate';
import { hasContinuation } from '@domain/events/occurrences';
import { countEventMinutes } from '@domain/events/overnight';
import { countExtraDays } from '@domain/events/overrides';
import type { CalendarEvent } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { describeEventTimes } from './eventLabels';

function describeDistance(event: CalendarEvent, today: LocalDate): string {
  const daysUntil = countDaysBetween(today, event.date);
  if (daysUntil > 0) return daysUntil === 1 ? 'Tomorrow' : `In ${formatCount(daysUntil, 'day')}`;
  const daysSince = countDaysBetween(event.end_date ?? event.date, today);
  if (daysSince <= 0) return 'Today';
  if (daysSince > 1) return `${formatCount(daysSince, 'day')} ago`;
  return hasContinuation(event) ? 'Yesterday and today' : 'Yesterday';
}

function describeLength(event: CalendarEvent): string | null {
  const minuteCount = countEventMinutes(event);
  if (minuteCount !== null) return formatDuration(minuteCount);
  return event.end_date && formatCount(countExtraDays(event) + 1, 'day');
}

type EventHeadingProps = { event: CalendarEvent };

export function EventHeading({ event }: EventHeadingProps) {
  const styles = useStyles();
  const today = useToday();
  const color = useEventColor(event);
  const dates = [event.date, event.end_date].filter((date) => date !== null);

  return (
    <Card style={[styles.card, { borderColor: applyOpacity(color, 0.45) }]}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.text}>
        <Text variant="capitals" style={{ color }}>
          {describeDistance(event, today)}
        </Text>
        <Text variant="title" role="heading" aria-level={2} selectable style={styles.title}>
          {event.title}
        </Text>
        <Text variant="rowTitle">
          {dates.map((date) => formatLongDate(date, today)).join(' – ')}
        </Text>
        <Text tone="secondary">
          {[describeEventTimes(event), describeLength(event)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  bar: { width: spacing.xs, borderRadius: radius.pill },
  text: { flex: 1, gap: spacing.xxs },
  title: { marginTop: spacing.xs, marginBottom: spacing.sm },
}));
