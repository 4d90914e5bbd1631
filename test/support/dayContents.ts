import { createOccurrence } from '@domain/events/occurrences';

import { buildEvent } from './rows';

export function buildDayContents(date, contents = {}) {
  const empty = { occurrences: [], todos: [], deadlines: [], diaryEntry: null, completion: null };
  return { date, ...empty, ...contents };
}

export function buildOccurrence(fields) {
  return createOccurrence(buildEvent(fields));
}

export function buildSpan(title, date, end_date) {
  return buildOccurrence({ title, date, end_date, all_day: true });
}
