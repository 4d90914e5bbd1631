import { selectDayDeviceOccurrences } from '@/db/selectors/calendar';
import { selectDayOccurrences } from '@/db/selectors/events';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useAppSelector } from '@/hooks/store';
import { Notice } from '@/shared/components/Notice';
import { formatTimeRange } from '@/shared/format';
import { listOverlaps } from '@domain/events/timing';
import type { CalendarEvent } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

type OverlapNoticeProps = {
  event: Pick<CalendarEvent, 'date' | 'start_time' | 'end_time'>;
  /** The key of the occurrence being edited, which cannot overlap itself. */
  ownKey: string | undefined;
};

export function OverlapNotice({ event, ownKey }: OverlapNoticeProps) {
  const { date } = event;
  useLoadDeviceEvents(date, date);
  const occurrences = useAppSelector((state) => selectDayOccurrences(state, date));
  const deviceOccurrences = useAppSelector((state) => selectDayDeviceOccurrences(state, date));
  const overlaps = listOverlaps(event, [...occurrences, ...deviceOccurrences]);
  const [first, ...rest] = overlaps.filter(({ key }) => key !== ownKey);
  if (!first?.event.start_time || !first.event.end_time) return null;

  const times = formatTimeRange(first.event.start_time, first.event.end_time);
  const others = rest.length > 0 ? ` and ${formatCount(rest.length, 'other event')}` : '';
  return <Notice message={`This overlaps “${first.event.title}” (${times})${others}.`} />;
}
