import { selectDayDeviceOccurrences } from '@/db/selectors/calendar';
import { selectDayOccurrences } from '@/db/selectors/events';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useAppSelector } from '@/hooks/store';
import { Notice } from '@/shared/components/Notice';
import { isContinuation } from '@domain/calendar/dayContents';
import { addDays, type LocalDate } from '@domain/dates/localDate';
import { START_OF_DAY } from '@domain/dates/localTime';
import { listOverlaps } from '@domain/events/timing';
import type { CalendarEvent } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

import { describeEventTimes } from './eventLabels';

type OverlapNoticeProps = {
  event: Pick<CalendarEvent, 'date' | 'start_time' | 'end_time' | 'continuation_end_time'>;
  /** The key of the occurrence being edited. It is a prefix of its continuation's key. */
  ownKey: string | undefined;
};

function useDayOccurrences(date: LocalDate) {
  const occurrences = useAppSelector((state) => selectDayOccurrences(state, date));
  const deviceOccurrences = useAppSelector((state) => selectDayDeviceOccurrences(state, date));
  return [...occurrences, ...deviceOccurrences.filter(({ isFree }) => !isFree)];
}

export function OverlapNotice({ event, ownKey }: OverlapNoticeProps) {
  const nextDate = addDays(event.date, 1);
  useLoadDeviceEvents(event.date, nextDate);
  const continuation = { start_time: START_OF_DAY, end_time: event.continuation_end_time };
  // The first part of another continuation overlaps too, and is listed for `event.date`.
  const nextDayStarts = useDayOccurrences(nextDate).filter((other) => !isContinuation(other));
  const [first, ...rest] = [
    ...listOverlaps(event, useDayOccurrences(event.date)),
    ...listOverlaps(continuation, nextDayStarts),
  ].filter(({ key }) => ownKey === undefined || !key.startsWith(ownKey));
  if (!first) return null;

  const times = describeEventTimes((first.firstPart ?? first).event);
  const others = rest.length > 0 ? ` and ${formatCount(rest.length, 'other event')}` : '';
  return <Notice message={`This overlaps “${first.event.title}” (${times})${others}.`} />;
}
