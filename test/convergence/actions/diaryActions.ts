import { selectDiaryDay } from '@/db/selectors/diary';
import { editText, moveEntry, resolveVersion, setMood } from '@domain/diary/edits';

import { createDeleteAction } from './rowActions';

/** Few dates, so that devices often write the same entry. */
const DATES = ['2027-01-07', '2027-01-08'];

function createDayAction(buildMutations) {
  return (context) =>
    buildMutations(selectDiaryDay(context.state, context.pickItem(DATES)), context);
}

export const DIARY_ACTIONS = {
  writeDiary: createDayAction((day, { now, editLines }) => {
    const body = day.entry?.body ?? '';
    return [editText(day, body, editLines(body), now)];
  }),

  toggleMood: createDayAction((day, { now }) => [setMood(day, day.entry?.mood ? null : 4, now)]),

  resolveVersion: createDayAction((day, { now, pickItem }) => {
    const version = day.entry?.other_versions[0];
    if (!version) return [];
    const choice = pickItem(['append', 'keep', 'discard']);
    return [resolveVersion(day, { editorText: day.entry.body, version, choice }, now).mutation];
  }),

  moveDiaryEntry: createDayAction((day, { now, withRow }) =>
    withRow('diary_entries', (entry) => moveEntry(entry, day, now)),
  ),

  deleteDiaryEntry: createDeleteAction('diary_entries'),
};
