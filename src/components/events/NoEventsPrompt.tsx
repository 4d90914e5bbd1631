import CalendarPlus from '@lucide/icons/icons/calendar-plus';

import { selectDeviceOccurrences } from '@/db/selectors/calendar';
import { selectOccurrences } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { formatRelativeDay } from '@/shared/format';
import { addDays, DAYS_PER_WEEK, isInRange, type LocalDate } from '@domain/dates/localDate';
import { compareOccurrences } from '@domain/events/occurrences';

type NoEventsPromptProps = { date: LocalDate; onPress: () => void };

/** For a day without events. It names the first event of the following seven days. */
export function NoEventsPrompt({ date, onPress }: NoEventsPromptProps) {
  const today = useToday();
  const range = { start: addDays(date, 1), end: addDays(date, DAYS_PER_WEEK) };
  const occurrences = useAppSelector((state) => selectOccurrences(state, range));
  const deviceOccurrences = useAppSelector(selectDeviceOccurrences).filter((occurrence) =>
    isInRange(occurrence.date, range),
  );
  const [next] = [...occurrences, ...deviceOccurrences].sort(compareOccurrences);
  return (
    <EmptyPrompt
      icon={CalendarPlus}
      tone="event"
      title="Plan an event"
      message={
        next
          ? `A free day. ${formatRelativeDay(next.date, today)}: ${next.event.title}`
          : 'Nothing is scheduled yet.'
      }
      onPress={onPress}
    />
  );
}
