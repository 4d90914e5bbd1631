import { NIL } from 'uuid';

import { buildSaveMutation, parseDraft } from '@/db/drafts';
import { selectRoutineLog } from '@/db/selectors/routines';
import { selectRows } from '@/db/selectors/rows';
import { selectTodoIndex } from '@/db/selectors/todos';
import { toLocalDate } from '@domain/dates/instant';
import { addDays } from '@domain/dates/localDate';
import { deriveId } from '@domain/records/ids';
import { compareStrings } from '@domain/text/text';

/** Ids that derive from the user's id are random, so they cannot order a seeded choice. */
function getSortKey({ title, date, start_date, reason, routine_id, id }) {
  return [title, date, start_date, reason, routine_id, id].join(' ');
}

/**
 * What an action reads from one device. `choice` selects its rows and values, and `text` is unique
 * within the history. A `with…` function returns no mutations if the device has no suitable row.
 */
export function createActionContext({ state, now, choice, text, undoMutations }) {
  const today = toLocalDate(now);
  let remainingChoice = choice;
  let idCount = 0;

  function pickItem(items) {
    const item = items[remainingChoice % items.length];
    remainingChoice = Math.floor(remainingChoice / Math.max(items.length, 1));
    return item;
  }

  function pickRow(table, isEligible = () => true) {
    const rows = selectRows(state, table).filter(isEligible);
    return pickItem(
      rows.sort((left, right) => compareStrings(getSortKey(left), getSortKey(right))),
    );
  }

  function withRow(table, buildMutations, isEligible) {
    const row = pickRow(table, isEligible);
    return row ? buildMutations(row) : [];
  }

  function withRoutineLog(buildMutations) {
    const log = selectRoutineLog(state, pickRow('routines')?.id);
    return log ? buildMutations(log, addDays(today, pickItem([0, -1]))) : [];
  }

  /** What an editor saves: a new row, or the edit of `initialRow`. */
  function saveDraft(table, fields, initialRow) {
    const draft = { id: createId(), created_at: now, updated_at: now, ...initialRow, ...fields };
    const result = parseDraft(state, table, draft);
    return result.ok ? [buildSaveMutation(state, table, result.value, initialRow)] : [];
  }

  function editRow(table, getFields) {
    return withRow(table, (row) => saveDraft(table, getFields(row), row));
  }

  /** `note` with one line added, replaced or removed. */
  function editLines(note) {
    const lines = note ? note.split('\n') : [];
    const [removedCount, ...addedLines] = pickItem([[0, text], [0, text], [1, text], [1]]);
    const index = pickItem([lines.length, ...lines.keys()]);
    return lines.toSpliced(index, removedCount, ...addedLines).join('\n');
  }

  function createId() {
    idCount += 1;
    return deriveId(NIL, `${text} ${idCount}`);
  }

  return {
    state,
    now,
    today,
    text,
    undoMutations,
    todoIndex: selectTodoIndex(state),
    createId,
    pickItem,
    pickRow,
    withRow,
    withRoutineLog,
    saveDraft,
    editRow,
    editLines,
  };
}
