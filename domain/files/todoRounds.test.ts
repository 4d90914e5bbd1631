import { ImportAccount } from '../../test/support/ImportAccount';
import { buildTodo } from '../../test/support/rows';
import { buildTickTickText } from '../../test/support/trackerFiles';
import { deriveId } from '../records/ids';
import { deleteRow, updateRow } from '../records/mutations';
import { completeTodo, reopenTodo } from '../todos/actions';

let account;

const findTodo = (id) => account.rows.todos.find((todo) => todo.id === id);
const listOpenRounds = () => account.rows.todos.filter(({ done, rrule }) => !done && rrule);
const findRound = (date) => account.rows.todos.find(({ due_date }) => due_date === date);
const findDoneRound = () => account.rows.todos.find(({ done }) => done);

function completeOpenRound() {
  account.now = '2027-01-09T12:00:00.000Z';
  account.commit(completeTodo(listOpenRounds()[0], account.now, account.todoIndex));
}

function completeRounds(roundCount) {
  for (let count = 0; count < roundCount; count += 1) completeOpenRound();
}

function deleteDoneRounds({ keptId } = {}) {
  const doneRounds = account.rows.todos.filter(({ id, done }) => done && id !== keptId);
  account.commit(doneRounds.map(({ id }) => deleteRow('todos', id)));
}

beforeEach(() => {
  account = new ImportAccount();
});

describe('a TickTick repeat that was completed here', () => {
  const GAS = { title: 'Gas', date: '2027-01-08', repeat: 'FREQ=WEEKLY' };
  const importGas = (fields, options) =>
    account.importFile(buildTickTickText([{ ...GAS, ...fields }]), options);

  beforeEach(() => {
    importGas();
    completeOpenRound();
  });

  test.each(['2027-01-08', '2027-01-15'])('takes a note of %s in its open round', (date) => {
    importGas({ date, note: 'New account' });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-15', note: 'New account' }]);
  });

  test('takes a new repeat after several rounds', () => {
    completeOpenRound();
    importGas({ repeat: 'FREQ=MONTHLY' });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22', rrule: 'FREQ=MONTHLY' }]);
  });

  test('offers the later date that it has reached there', () => {
    importGas({ date: '2027-01-29' }, { prefersFile: true });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-29' }]);
  });

  test('reaches its open round after the done one was deleted', () => {
    account.commit([deleteRow('todos', findDoneRound().id)]);
    importGas({ date: '2027-01-15', note: 'New account' }, { prefersFile: true });
    expect(listOpenRounds()).toMatchObject([{ note: 'New account' }]);
  });

  test('reaches its open round after 120 done ones were deleted', () => {
    completeRounds(119);
    deleteDoneRounds();
    importGas({ note: 'New account' }, { prefersFile: true });
    expect(listOpenRounds()).toMatchObject([{ note: 'New account' }]);
  });

  test('ends if it has ended there', () => {
    importGas({ date: '2027-01-15', status: 2 });
    expect(listOpenRounds()).toEqual([]);
  });

  test('continues beside a completed copy of its first round', () => {
    const copy = { ...GAS, repeat: '', status: 2 };
    account.importFile(buildTickTickText([copy, { ...GAS, date: '2027-01-15' }]));
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-15' }]);
  });
});

test('a Todoist repeat that was completed here is not doubled by a new phrase', () => {
  const buildFile = (phrase) => `TYPE,CONTENT,DATE\ntask,Weed,\ntask,Glass,${phrase}`;
  account.importFile(buildFile('every tuesday'));
  completeOpenRound();
  account.importFile(buildFile('every friday'));
  expect(listOpenRounds()).toMatchObject([{ rrule: 'FREQ=WEEKLY;BYDAY=FR' }]);
});

describe('a repeat continues after the import of its edited export', () => {
  let file;

  beforeEach(() => {
    account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
    completeRounds(2);
    file = account.exportFile('to-dos');
  });

  function completeLastRound(id) {
    account.commit(completeTodo(findTodo(id), account.now, account.todoIndex));
    return findRound('2027-01-29');
  }

  test('in which a done round has a higher index', () => {
    const { id } = findRound('2027-01-22');
    account = new ImportAccount();
    account.importFile(file.replace('/1\r\n', '/14\r\n'));
    expect(completeLastRound(id)).toMatchObject({ done: false });
  });

  test('in which a spreadsheet has numbered a copy of the open round', () => {
    const { id } = findRound('2027-01-22');
    const line = file.split('\r\n').find((text) => text.includes(id));
    const copy = line.replace(id, deriveId(id, 'copy')).replace(/2$/, '3');
    account.importFile(file + copy);
    expect(completeLastRound(id)).toMatchObject({ done: false });
  });
});

describe.each(['backup', 'to-dos'])('the %s export leaves a repeat one open round', (kind) => {
  beforeEach(() => {
    account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
  });

  test('if its done round was reopened since', () => {
    completeOpenRound();
    const file = account.exportFile(kind);
    account.commit(reopenTodo(findDoneRound(), account.todoIndex));
    account.importFile(file);
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-08' }]);
  });

  test('if two done rounds were reopened since', () => {
    completeOpenRound();
    completeOpenRound();
    const file = account.exportFile(kind);
    for (const date of ['2027-01-15', '2027-01-08']) {
      account.commit(reopenTodo(findRound(date), account.todoIndex));
    }
    expect(account.importFile(file).todos).toMatchObject([{ due_date: '2027-01-08', done: false }]);
  });

  test('if its next round was moved to the date of the round after it', () => {
    const olderFile = account.exportFile(kind);
    completeOpenRound();
    completeOpenRound();
    const newerFile = account.exportFile(kind);
    account = new ImportAccount();
    account.importFile(olderFile);
    completeOpenRound();
    account.commit([updateRow('todos', findRound('2027-01-15').id, { due_date: '2027-01-22' })]);
    const { todos } = account.importFile(newerFile, { prefersFile: true });
    expect(todos.map(({ done }) => done).sort()).toEqual([false, true, true]);
  });

  test('if it lacks a deleted round between two others', () => {
    const olderFile = account.exportFile(kind);
    completeOpenRound();
    completeOpenRound();
    account.commit([deleteRow('todos', findRound('2027-01-15').id)]);
    const newerFile = account.exportFile(kind);
    account = new ImportAccount();
    for (const file of [olderFile, newerFile]) account.importFile(file, { prefersFile: true });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
  });

  describe.each([1, 12])('if %i rounds were deleted between two exports', (roundCount) => {
    let olderFile, newerFile;

    beforeEach(() => {
      completeOpenRound();
      olderFile = account.exportFile(kind);
      completeRounds(roundCount);
      deleteDoneRounds();
      newerFile = account.exportFile(kind);
      account = new ImportAccount();
    });

    test('and the older one is imported first', () => {
      for (const file of [olderFile, newerFile]) account.importFile(file);
      expect(listOpenRounds()).toHaveLength(1);
    });

    test('and the newer one is imported first', () => {
      for (const file of [newerFile, olderFile]) account.importFile(file);
      expect(listOpenRounds()).toHaveLength(1);
    });
  });

  test('if a round before 12 deleted ones is reopened and completed after the import', () => {
    const [{ id }] = listOpenRounds();
    completeRounds(13);
    deleteDoneRounds({ keptId: id });
    const file = account.exportFile(kind);
    account = new ImportAccount();
    account.importFile(file);
    account.commit(reopenTodo(findTodo(id), account.todoIndex));
    account.commit(completeTodo(findTodo(id), account.now, account.todoIndex));
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-04-09' }]);
  });

  test('if the user declines the completion of its round', () => {
    completeOpenRound();
    const file = account.exportFile(kind);
    account.commit(reopenTodo(findDoneRound(), account.todoIndex));
    account.importFile(file, { prefersFile: true, appliesChanges: false });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-08' }]);
  });

  test('if its open round was completed and deleted since', () => {
    const file = account.exportFile(kind);
    completeOpenRound();
    account.commit([deleteRow('todos', findDoneRound().id)]);
    account.importFile(file);
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-15' }]);
  });

  test('if the user prefers the file to two later completions', () => {
    const file = account.exportFile(kind);
    completeOpenRound();
    completeOpenRound();
    account.importFile(file, { prefersFile: true });
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
  });

  test('if the user prefers the file to a later completion', () => {
    const file = account.exportFile(kind);
    completeOpenRound();
    account.importFile(file, { prefersFile: true });
    expect(listOpenRounds()).toHaveLength(1);
  });
});

describe('the link of a round in a to-dos export', () => {
  let round, file;

  beforeEach(() => {
    account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
    completeRounds(2);
    [round] = listOpenRounds();
    file = account.exportFile('to-dos');
  });

  test('reaches another account', () => {
    account = new ImportAccount();
    account.importFile(file);
    expect(listOpenRounds()).toMatchObject([
      { first_round_id: round.first_round_id, round_index: 2 },
    ]);
  });

  test('is left out if it is invalid', () => {
    account = new ImportAccount();
    account.importFile(file.replace(`${round.first_round_id}/2`, 'second'));
    expect(listOpenRounds()).toMatchObject([{ first_round_id: null, round_index: null }]);
  });

  test('changes no stored round', () => {
    account.importFile(file.replace(`${round.first_round_id}/2`, ''), { prefersFile: true });
    expect(listOpenRounds()).toEqual([round]);
  });
});

test('a to-dos export that completes a round again restores its retracted successor', () => {
  account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
  const olderFile = account.exportFile('to-dos');
  completeOpenRound();
  const newerFile = account.exportFile('to-dos');
  account = new ImportAccount();
  for (const file of [newerFile, olderFile, newerFile]) account.importFile(file);
  expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-15' }]);
});

describe.each(['backup', 'to-dos'])('Undo of a %s import', (kind) => {
  const FIRST_ROUND = buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' });
  const editRound = (date) =>
    account.commit([updateRow('todos', findRound(date).id, { note: 'Ring' })]);
  let olderFile, newerFile, importId;

  beforeEach(() => {
    account.addRows({ todos: [FIRST_ROUND] });
    olderFile = account.exportFile(kind);
    completeOpenRound();
    account.commit([updateRow('todos', FIRST_ROUND.id, { priority: 'high' })]);
    completeOpenRound();
    newerFile = account.exportFile(kind);
    account = new ImportAccount({ userId: account.userId });
  });

  describe('that completed two rounds', () => {
    beforeEach(() => {
      account.importFile(olderFile);
      ({ importId } = account.importFile(newerFile, { prefersFile: true }));
      account.now = '2027-01-10T12:00:00.000Z';
    });

    test('reopens the first round if no later one was edited', () => {
      editRound('2027-01-08');
      expect(account.undoImport(importId).todos).toMatchObject([{ done: false, note: 'Ring' }]);
    });

    test.each(['2027-01-15', '2027-01-22'])('keeps one open round after an edit of %s', (date) => {
      editRound(date);
      account.undoImport(importId);
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
    });

    test('keeps both completions after an edit of the open round', () => {
      editRound('2027-01-22');
      expect(account.undoImport(importId).todos.filter(({ done }) => done)).toHaveLength(2);
    });

    test('reverts the other fields of a round that stays completed', () => {
      editRound('2027-01-22');
      account.undoImport(importId);
      expect(findTodo(FIRST_ROUND.id)).toMatchObject({ done: true, priority: 'none' });
    });

    test('keeps one open round after the first one was deleted', () => {
      account.commit([deleteRow('todos', FIRST_ROUND.id)]);
      account.undoImport(importId);
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
    });

    test('keeps one open round after the first one was completed again', () => {
      account.commit(reopenTodo(findTodo(FIRST_ROUND.id), account.todoIndex));
      account.commit(completeTodo(findTodo(FIRST_ROUND.id), account.now, account.todoIndex));
      account.undoImport(importId);
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
    });

    test('keeps one open round after the last one was completed and deleted', () => {
      account.commit(completeTodo(findRound('2027-01-22'), account.now, account.todoIndex));
      account.commit([deleteRow('todos', findRound('2027-01-22').id)]);
      account.undoImport(importId);
      expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-29' }]);
    });
  });

  test('reopens a round that was open beside its successor before the import', () => {
    account.now = '2027-01-10T12:00:00.000Z';
    account.importFile(newerFile);
    account.commit(reopenTodo(findTodo(FIRST_ROUND.id), account.todoIndex));
    account.now = '2027-01-11T12:00:00.000Z';
    account.undoImport(account.importFile(newerFile, { prefersFile: true }).importId);
    expect(findTodo(FIRST_ROUND.id).done).toBe(false);
  });

  test('restores no retracted round after an earlier one was reopened', () => {
    account.addRows({ todos: [FIRST_ROUND] });
    completeOpenRound();
    const file = account.exportFile(kind);
    completeOpenRound();
    ({ importId } = account.importFile(file, { prefersFile: true }));
    account.commit(reopenTodo(findTodo(FIRST_ROUND.id), account.todoIndex));
    account.undoImport(importId);
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-08' }]);
  });

  test('restores no retracted round of a repeat that has continued since', () => {
    account.addRows({ todos: [FIRST_ROUND] });
    completeOpenRound();
    ({ importId } = account.importFile(olderFile, { prefersFile: true }));
    completeOpenRound();
    completeOpenRound();
    account.commit([deleteRow('todos', findRound('2027-01-15').id)]);
    account.undoImport(importId);
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-22' }]);
  });
});
