import { ImportAccount } from '../../test/support/ImportAccount';
import { buildTodo } from '../../test/support/rows';
import { buildTickTickText } from '../../test/support/trackerFiles';
import { deleteRow } from '../records/mutations';
import { completeTodo, reopenTodo } from '../todos/actions';

let account;

const findTodo = (id) => account.rows.todos.find((todo) => todo.id === id);
const listOpenRounds = () => account.rows.todos.filter(({ done, rrule }) => !done && rrule);
const findDoneRound = () => account.rows.todos.find(({ done }) => done);

function completeOpenRound() {
  account.now = '2027-01-09T12:00:00.000Z';
  account.commit(completeTodo(listOpenRounds()[0], account.now, findTodo));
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

describe.each(['backup', 'to-dos'])('the %s export leaves a repeat one open round', (kind) => {
  beforeEach(() => {
    account.addRows({ todos: [buildTodo({ due_date: '2027-01-08', rrule: 'FREQ=WEEKLY' })] });
  });

  test('if its done round was reopened since', () => {
    completeOpenRound();
    const file = account.exportFile(kind);
    account.commit(reopenTodo(findDoneRound(), findTodo));
    account.importFile(file);
    expect(listOpenRounds()).toMatchObject([{ due_date: '2027-01-08' }]);
  });

  test('if the user declines the completion of its round', () => {
    completeOpenRound();
    const file = account.exportFile(kind);
    account.commit(reopenTodo(findDoneRound(), findTodo));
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
