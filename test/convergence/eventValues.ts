import assert from 'node:assert';

import { selectRow, selectRows } from '@/db/selectors/rows';

import { isCertainlyLater, listOccurrences } from './facts';

const FIELDS_BY_ACTION = { renameEvent: 'title', colorEvent: 'color', retimeEvent: 'start_time' };

/** These can write any value of a series. */
const REWRITING_ACTIONS = ['undo', 'changeRepeat'];

function listChangedRoots({ before, after }, field) {
  return selectRows(after, 'events').filter(({ id, rrule, series_id, [field]: value }) => {
    const previous = selectRow(before, 'events', id);
    return rrule !== null && series_id === null && previous && previous[field] !== value;
  });
}

/** The newest edit of a value, if it is of "All events", shows wherever no exception does. */
export function assertNewestSeriesValues(actions, state) {
  // The server does not clamp an edit stamp from the future.
  if (actions.some(({ stampMs, earliestMs }) => stampMs > earliestMs + 1000)) return;

  for (const [name, field] of Object.entries(FIELDS_BY_ACTION)) {
    const edits = actions.filter((action) => [name, ...REWRITING_ACTIONS].includes(action.name));
    const newest = edits.find((action) =>
      edits.every((other) => other === action || isCertainlyLater({ action }, { action: other })),
    );
    if (newest?.name !== name) continue;

    for (const root of listChangedRoots(newest, field)) {
      if (!selectRow(state, 'events', root.id)?.rrule) continue;
      for (const { event, date } of listOccurrences(state)) {
        const { series_id, this_and_following } = selectRow(state, 'events', event.id);
        if ((this_and_following ? series_id : event.id) !== root.id) continue;
        assert(event[field] === root[field], `${name} of all did not reach ${date}`);
      }
    }
  }
}
