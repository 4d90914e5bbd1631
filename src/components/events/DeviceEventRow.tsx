import MapPin from '@lucide/icons/icons/map-pin';

import { useToday } from '@/shared/clock';
import { Badge } from '@/shared/components/Badge';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { formatDateRange } from '@/shared/format';
import { useIsLargeText, useTheme } from '@/theme/ThemeProvider';
import type { DeviceOccurrence } from '@domain/calendar/dayContents';
import type { LocalDate } from '@domain/dates/localDate';

import { describeCountdown, describeEventTimes } from './eventLabels';
import { EventTimes } from './EventTimes';

type DeviceEventRowProps = {
  occurrence: DeviceOccurrence;
  /** The day whose list holds the row. Without it, the row shows its own date. */
  contextDate?: LocalDate;
  /** Shows a countdown. */
  minutesUntilStart?: number;
  /** Search terms to highlight. */
  terms?: readonly string[];
};

export function DeviceEventRow({
  occurrence,
  contextDate,
  minutesUntilStart,
  terms,
}: DeviceEventRowProps) {
  const { event, date, lastDate, calendarTitle, isFree } = occurrence;
  const { colors } = useTheme();
  const today = useToday();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      title={terms ? <HighlightedText text={event.title} terms={terms} /> : event.title}
      prefix={<EventTimes event={event} color={colors.muted} />}
      status={
        minutesUntilStart !== undefined && <Badge label={describeCountdown(minutesUntilStart)} />
      }
      meta={
        <>
          {isLargeText && <MetaItem label={describeEventTimes(event)} />}
          {!contextDate && <MetaItem label={formatDateRange(date, lastDate, today)} />}
          <MetaItem label={`${calendarTitle} · from this phone’s calendar`} />
          {isFree && <MetaItem label="Marked as free" />}
          {event.location ? <MetaItem icon={MapPin} label={event.location} /> : null}
        </>
      }
    />
  );
}
