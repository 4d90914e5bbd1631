import { formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { shortenText } from '@domain/files/fitText';
import type { CalendarEvent } from '@domain/records/types';
import { formatCount } from '@domain/text/text';

// A dialog does not scroll, so its message must fit a small phone.
const MAX_NAMED_COUNT = 3;
const MAX_NAME_LENGTH = 18;

function describeEvent({ title, date }: CalendarEvent, today: LocalDate): string {
  return `${formatShortDate(date, today)} · ${shortenText(title, MAX_NAME_LENGTH)}`;
}

/** The confirmation for an edit that deletes the changed occurrences `events`. */
export function describeDroppedEvents(events: readonly CalendarEvent[], today: LocalDate) {
  const lines = events.slice(0, MAX_NAMED_COUNT).map((event) => describeEvent(event, today));
  if (events.length > lines.length) lines.push(`and ${events.length - lines.length} more`);
  const subject = events.length === 1 ? 'This one' : 'These';
  const notes = events.some(({ note }) => note) ? ', notes included' : '';
  return {
    title: `Remove ${formatCount(events.length, 'event')} you changed?`,
    message: [`${subject} would go${notes}:`, ...lines].join('\n'),
  };
}
