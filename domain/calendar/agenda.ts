import { groupBy } from '../collections';
import { listItems, type CalendarItem, type ItemSources } from './items';
import { sortByTime } from './timeline';
import { getLatestDate, isInRange, type DateRange, type LocalDate } from '../dates/localDate';
import { matchesRow } from '../search/matching';
import { parseSearchTerms } from '../text/search';
import { compareStrings } from '../text/text';
import { sortTodos } from '../todos/sorting';

type AgendaDay = { date: LocalDate; items: CalendarItem[] };

/** An event that spans days is listed once: on its first day, or today while it lasts. */
function getListedDate(item: CalendarItem, today: LocalDate): LocalDate | null {
  switch (item.kind) {
    case 'event':
    case 'deviceEvent': {
      const { date, lastDate } = item.occurrence;
      return lastDate >= today ? getLatestDate(date, today) : date;
    }
    case 'achievement':
      return item.goal.completed_on;
    case 'deadline':
      return item.goal.deadline;
    case 'todo':
      return item.todo.due_date;
    case 'laterRound':
    case 'session':
      return item.date;
    case 'diary':
      return item.entry.date;
  }
}

function groupByDate(sources: ItemSources, today: LocalDate): AgendaDay[] {
  const allItems = listItems({ ...sources, todos: sortTodos(sources.todos ?? [], 'date') });
  return [...groupBy(allItems, (item) => getListedDate(item, today))]
    .flatMap(([date, items]) => (date === null ? [] : { date, items: sortByTime(items, date) }))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** The days of `range` that have items, in order. `range` starts today. */
export function groupAgendaDays(sources: ItemSources, range: DateRange): AgendaDay[] {
  return groupByDate(sources, range.start).filter(({ date }) => isInRange(date, range));
}

/** The matches from today on by day, and the earlier ones from latest to earliest. */
export function searchAgenda(sources: ItemSources, query: string, today: LocalDate) {
  const terms = parseSearchTerms(query);
  const matches = {
    occurrences: sources.occurrences?.filter(({ event }) => matchesRow(event, terms)),
    deviceOccurrences: sources.deviceOccurrences?.filter(({ event }) => matchesRow(event, terms)),
    deadlines: sources.deadlines?.filter((goal) => matchesRow(goal, terms)),
    todos: sources.todos?.filter((todo) => matchesRow(todo, terms)),
  };
  const days = groupByDate(matches, today);
  const earlierDays = days.filter(({ date }) => date < today).reverse();
  return {
    days: days.slice(earlierDays.length),
    earlierItems: earlierDays.flatMap(({ items }) => items),
  };
}
