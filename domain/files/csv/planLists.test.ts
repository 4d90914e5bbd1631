import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildTodo, buildTodoList } from '../../../test/support/rows';
import { deleteRow, updateRow } from '../../records/mutations';

const TABLE = 'Title,List\nCall,\nWeed,Garden\nMow,garden';

function getListTitles({ todos, todo_lists }) {
  const findTitle = (listId) => todo_lists.find(({ id }) => id === listId)?.title ?? null;
  return Object.fromEntries(todos.map(({ title, list_id }) => [title, findTitle(list_id)]));
}

test.each([
  ['a spreadsheet’s List column', TABLE],
  ['Todoist’s sections', 'TYPE,CONTENT\ntask,Call\nsection,Garden\ntask,Weed\ntask,Mow'],
  ['TickTick’s lists', 'List Name,Title,Is All Day\nInbox,Call,\nGarden,Weed,\nGarden,Mow,'],
])('lists come from %s', (_, text) => {
  const result = new ImportAccount().importFile(text);
  expect(getListTitles(result)).toEqual({ Call: null, Weed: 'Garden', Mow: 'Garden' });
  expect(result.todo_lists).toHaveLength(1);
});

test('a name that is too long for a list is whole in the note', () => {
  const listName = 'Garden '.repeat(12).trim();
  const { todos } = new ImportAccount().importFile(`Title,List\nWeed,${listName}`);
  expect(todos).toMatchObject([{ note: `List: ${listName}` }]);
});

test('an existing list with that name is used', () => {
  const account = new ImportAccount().addRows({ todo_lists: [buildTodoList({ title: 'GARDEN' })] });
  expect(getListTitles(account.importFile(TABLE)).Weed).toBe('GARDEN');
});

test.each([
  ['renamed', (id) => updateRow('todo_lists', id, { title: 'Outside' })],
  ['deleted', (id) => deleteRow('todo_lists', id)],
])('the same file changes nothing after its list was %s', (_, createMutation) => {
  const account = new ImportAccount();
  account.commit([createMutation(account.importFile(TABLE).todo_lists[0].id)]);
  expect(account.planFile(TABLE).items.flatMap(({ mutations }) => mutations)).toEqual([]);
});

test('a newer file moves a to-do to a new list', () => {
  const account = new ImportAccount();
  account.importFile(TABLE);
  expect(getListTitles(account.importFile(TABLE.replace('Call,', 'Call,Phone'))).Call).toBe(
    'Phone',
  );
});

test('declining the changes adds no list that only they use', () => {
  const account = new ImportAccount();
  account.importFile(TABLE);
  const newerTable = TABLE.replace('Call,', 'Call,Phone');
  const { todo_lists } = account.importFile(newerTable, { appliesChanges: false });
  expect(todo_lists).toMatchObject([{ title: 'Garden' }]);
});

test('declining the changes still adds the list of an added to-do', () => {
  const account = new ImportAccount();
  account.importFile(TABLE);
  const newerTable = TABLE.replace('Call,', 'Call,Phone\nText,Phone');
  const result = account.importFile(newerTable, { appliesChanges: false });
  expect(getListTitles(result)).toMatchObject({ Call: null, Text: 'Phone' });
});

test('the to-do export brings its list, length and lead days to another account', () => {
  const list = buildTodoList({ title: '=Work' });
  const todo = buildTodo({ title: 'Report', list_id: list.id, duration_min: 45, lead_days: 5 });
  const source = new ImportAccount().addRows({ todo_lists: [list], todos: [todo] });
  const result = new ImportAccount().importFile(source.exportFile('to-dos'));

  expect(result).toMatchObject({ todos: [{ duration_min: 45, lead_days: 5 }], notices: [] });
  expect(getListTitles(result)).toEqual({ Report: '=Work' });
});

test('the to-do export brings the series of a moved round to another account', () => {
  const schedule = { due_date: '2027-01-09', series_date: '2027-01-15', rrule: 'FREQ=MONTHLY' };
  const source = new ImportAccount().addRows({ todos: [buildTodo(schedule)] });
  const result = new ImportAccount().importFile(source.exportFile('to-dos'));

  expect(result).toMatchObject({ todos: [schedule], notices: [] });
});

test('the export of lists that share a name differs in nothing from its account', () => {
  const todo_lists = [buildTodoList({ title: 'Work' }), buildTodoList({ title: 'Work' })];
  const todos = todo_lists.map(({ id }) => buildTodo({ list_id: id }));
  const account = new ImportAccount().addRows({ todo_lists, todos });
  const { items } = account.planFile(account.exportFile('to-dos'));
  expect(items.map(({ outcome }) => outcome)).toEqual(['unchanged', 'unchanged']);
});

test('a name that a new list has taken over receives only the new to-dos', () => {
  const account = new ImportAccount();
  const [list] = account.importFile(TABLE).todo_lists;
  account.commit([updateRow('todo_lists', list.id, { title: 'Allotment' })]);
  account.addRows({ todo_lists: [buildTodoList({ title: 'Garden' })] });
  const result = account.importFile(`${TABLE}\nPrune,Garden`);
  expect(getListTitles(result)).toMatchObject({ Weed: 'Allotment', Prune: 'Garden' });
});

test('the same file moves no to-do after two lists have had its name', () => {
  const account = new ImportAccount();
  const [firstList] = account.importFile(TABLE).todo_lists;
  const secondList = buildTodoList({ title: 'Garden' });
  account.commit([updateRow('todo_lists', firstList.id, { title: 'Allotment' })]);
  account.addRows({ todo_lists: [secondList] }).importFile(`${TABLE}\nPrune,Garden`);
  account.commit([updateRow('todo_lists', secondList.id, { title: 'Orchard' })]);
  const result = account.importFile(`${TABLE}\nPrune,Garden`);
  expect(getListTitles(result)).toMatchObject({ Weed: 'Allotment', Prune: 'Orchard' });
});
