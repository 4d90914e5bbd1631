import type { CalendarEvent } from '../records/types';
import { foldText, matchesTerms } from '../text/search';

const searchTextCache = new WeakMap<CalendarEvent, string>();

/** Searches the title, the place and the note. `terms` come from `parseSearchTerms`. */
export function matchesEvent(event: CalendarEvent, terms: readonly string[]): boolean {
  let searchText = searchTextCache.get(event);
  if (searchText === undefined) {
    searchText = foldText(`${event.title} ${event.location ?? ''} ${event.note ?? ''}`);
    searchTextCache.set(event, searchText);
  }
  return matchesTerms(searchText, terms);
}
