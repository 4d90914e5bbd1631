import { createOccurrence } from '@domain/events/occurrences';

import { buildEvent } from './rows';

export function buildDayContents(date, contents = {}) {
  return {
    date,
    occurrences: [],
    deviceOccurrences: [],
    todos: [],
    laterRounds: [],
    sessions: [],
    deadlines: [],
    achievements: [],
    diaryEntry: null,
    completion: null,
    isBreak: false,
    ...contents,
  };
}

export function buildOccurrence(fields) {
  return createOccurrence(buildEvent(fields));
}

export function buildSpan(title, date, end_date) {
  return buildOccurrence({ title, date, end_date, all_day: true });
}

export function buildDeviceOccurrence({ isFree = false, ...fields } = {}) {
  return { ...buildOccurrence(fields), calendarTitle: 'Work', isFree };
}
