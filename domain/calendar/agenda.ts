import { groupBy } from '../collections';
import { getLatestDate, type LocalDate } from '../dates/localDate';
import { compareStrings } from '../text/text';
import { listItems, type CalendarItem, type ItemSources } from './items';

export type AgendaDay = { date: LocalDate; items: CalendarItem[] };

/** An event that spans days is listed once: on its first day, or today while it lasts. */
function getListedDate(item: CalendarItem, today: LocalDate): LocalDate {
  const isCurrentEvent = item.kind === 'event' && item.occurrence.lastDate >= today;
  return isCurrentEvent ? getLatestDate(item.date, today) : item.date;
}

/** The days from `today` on that have items, in order. */
export function groupAgendaDays(sources: ItemSources, today: LocalDate): AgendaDay[] {
  return [...groupBy(listItems(sources, today), (item) => getListedDate(item, today))]
    .filter(([date]) => date >= today)
    .sort(([leftDate], [rightDate]) => compareStrings(leftDate, rightDate))
    .map(([date, items]) => ({ date, items }));
}
