import { ImportAccount } from '../../test/support/ImportAccount';
import { deleteRow, updateRow } from '../records/mutations';

const buildSheet = (...dates) =>
  ['Title,Due', 'Weed,', 'Mow,', ...dates.map((date) => `Call,${date}`)].join('\n');
const buildTodoist = (date) => `TYPE,CONTENT,DATE\nsection,Home,\ntask,Weed,\ntask,Call,${date}`;
const buildOutlook = (...lines) => ['Subject,Start Date,Start Time', ...lines].join('\n');
const listCalls = (rows) => rows.filter(({ title }) => title === 'Call');
const listCallDates = ({ todos, events }) =>
  listCalls([...todos, ...events])
    .map((row) => row.due_date ?? row.date)
    .sort();

function createAccount(text) {
  const account = new ImportAccount();
  const { todos, events } = account.importFile(text);
  return { account, id: listCalls([...todos, ...events])[0].id };
}

describe('a to-do with another date in a newer file', () => {
  test.each([
    ['2027-03-19', '2027-03-22', { due_date: '2027-03-22' }],
    ['', '2027-03-22', { due_date: '2027-03-22' }],
    ['2027-03-19 18:00', '', { due_date: null, due_time: null }],
    ['2027-03-19 18:00', '2027-03-22', { due_date: '2027-03-22', due_time: null }],
    ['19 Mar', '22 Mar', { due_date: '2027-03-22' }],
    ['tomorrow', '22 Mar', { due_date: '2027-03-22' }],
    ['every tuesday at 8am', 'every monday', { due_date: '2027-01-11', due_time: null }],
    ['every tuesday', '2027-03-22', { due_date: '2027-03-22', rrule: null }],
  ])('is rescheduled from "%s" to "%s"', (formerDate, date, fields) => {
    const { account, id } = createAccount(buildTodoist(formerDate));
    const { todos } = account.importFile(buildTodoist(date));
    expect(listCalls(todos)).toMatchObject([{ id, ...fields }]);
  });

  test('is previewed as rescheduled', () => {
    const { account } = createAccount(buildSheet('2027-03-19'));
    expect(listCalls(account.planFile(buildSheet('2027-03-22')).items)).toMatchObject([
      { outcome: 'changed', reason: expect.stringContaining('rescheduled') },
    ]);
  });

  test.each(['2027-03-22', '22 Mar', 'every monday at 8am'])(
    'has no mutations when "%s" is imported again later',
    (date) => {
      const { account } = createAccount(buildSheet('2027-03-19'));
      account.importFile(buildSheet(date));
      const { items } = account.planFile(buildSheet(date), { today: '2027-06-01' });
      expect(items.flatMap(({ mutations }) => mutations)).toEqual([]);
    },
  );

  test('is rescheduled if it was the only addition of a later import', () => {
    const account = new ImportAccount();
    account.importFile(buildSheet());
    account.importFile(buildSheet('19 Mar'), { now: '2027-01-09T12:00:00.000Z' });
    expect(listCallDates(account.importFile(buildSheet('22 Mar')))).toEqual(['2027-03-22']);
  });

  test('can be rescheduled twice', () => {
    const { account } = createAccount(buildSheet('19 Mar'));
    account.importFile(buildSheet('22 Mar'), { now: '2027-01-09T12:00:00.000Z' });
    expect(listCallDates(account.importFile(buildSheet('25 Mar')))).toEqual(['2027-03-25']);
  });

  test.each(['2027-03-19', '19 Mar'])('keeps a date that the user changed from "%s"', (date) => {
    const { account, id } = createAccount(buildSheet(date));
    account.commit([updateRow('todos', id, { due_date: '2027-04-01' })]);
    expect(listCallDates(account.importFile(buildSheet('2027-03-22')))).toEqual(['2027-04-01']);
  });

  test('is offered again after the change was declined', () => {
    const { account } = createAccount(buildSheet('2027-03-19'));
    account.importFile(buildSheet('2027-03-22'), { appliesChanges: false });
    expect(listCalls(account.planFile(buildSheet('2027-03-22')).items)[0].outcome).toBe('changed');
  });

  test('is offered again after Undo', () => {
    const { account } = createAccount(buildSheet('2027-03-19'));
    account.undoImport(account.importFile(buildSheet('2027-03-22')).importId);
    expect(listCalls(account.planFile(buildSheet('2027-03-22')).items)[0].outcome).toBe('changed');
  });

  test('is distinct from a later row with its former date', () => {
    const { account } = createAccount(buildSheet('2027-03-19'));
    account.importFile(buildSheet('2027-03-22'));
    const dates = ['2027-03-19', '2027-03-22'];
    expect(listCallDates(account.importFile(buildSheet(...dates)))).toEqual(dates);
  });

  test.each([
    ['done', (id) => updateRow('todos', id, { done: true, done_at: '2027-01-08T12:00:00.000Z' })],
    ['deleted', (id) => deleteRow('todos', id)],
  ])('is added if the stored one is %s', (_, createMutation) => {
    const { account, id } = createAccount(buildSheet('2027-03-19'));
    account.commit([createMutation(id)]);
    expect(listCalls(account.planFile(buildSheet('2027-03-22')).items)[0].outcome).toBe('added');
  });

  test.each([
    ['two stored rows match', buildSheet('19 Mar', '20 Mar'), buildSheet('22 Mar')],
    ['two new rows match', buildSheet('19 Mar'), buildSheet('22 Mar', '23 Mar')],
    ['the file still has the former row', buildSheet('19 Mar'), buildSheet('22 Mar', '19 Mar')],
    ['the files share no item', buildSheet('19 Mar'), 'Title,Due\nCall,22 Mar'],
    ['the files share one item of several', buildSheet('19 Mar'), 'Title,Due\nMow,\nCall,22 Mar'],
  ])('is added if %s', (_, formerText, text) => {
    const { account } = createAccount(formerText);
    expect(listCalls(account.planFile(text).items)[0].outcome).toBe('added');
  });

  test('is added if the stored one came from another file', () => {
    const { account } = createAccount('Title,Due\nCall,19 Mar');
    account.importFile(buildSheet(), { now: '2027-01-09T12:00:00.000Z' });
    expect(listCalls(account.planFile(buildSheet('22 Mar')).items)[0].outcome).toBe('added');
  });
});

describe('an Outlook event with another start in a newer file', () => {
  const FAIR = 'Fair,3/15/2027';
  const PARTY = 'Party,3/30/2027';
  const CALENDAR = buildOutlook(FAIR, 'Call,3/19/2027,14:30', PARTY);

  test.each([
    ['Call,4/22/2027,14:30', { date: '2027-04-22', start_time: '14:30' }],
    ['Call,3/19/2027,16:00', { date: '2027-03-19', start_time: '16:00' }],
  ])('is rescheduled by the row "%s"', (line, fields) => {
    const { account, id } = createAccount(CALENDAR);
    const { events } = account.importFile(buildOutlook(FAIR, line, PARTY));
    expect(listCalls(events)).toMatchObject([{ id, ...fields }]);
  });

  test('is added if the file’s date range excludes the stored one', () => {
    const { account } = createAccount(buildOutlook('Call,2/19/2027,14:30', FAIR, PARTY));
    const result = account.importFile(buildOutlook(FAIR, PARTY, 'Call,4/22/2027,14:30'));
    expect(listCallDates(result)).toEqual(['2027-02-19', '2027-04-22']);
  });
});

describe('a row with another title in a newer file', () => {
  const buildTable = (...lines) => ['Title,Due,Note', 'Weed', 'Mow', ...lines].join('\n');

  function importTables(formerLines, lines, options) {
    const account = new ImportAccount();
    account.importFile(buildTable(...formerLines));
    return account.importFile(buildTable(...lines), options);
  }

  test.each([
    ['more words', 'Call Sam,2027-03-19', 'Call Sam back,2027-03-19'],
    ['fewer words', 'Call Sam back', 'Call Sam'],
    ['other accents and punctuation', 'cafe', 'Café!'],
    ['the same note', 'Call Sam,19 Mar,About the roof', 'Ring the roofer,19 Mar,About the roof'],
  ])('is renamed if it has %s', (_, formerLine, line) => {
    const { todos, items } = importTables([formerLine], [line]);
    expect(todos.map(({ title }) => title)).toEqual(['Weed', 'Mow', line.split(',')[0]]);
    expect(items.at(-1).reason).toContain('It was renamed');
  });

  test.each([
    ['only its date is the same', ['Call Sam,19 Mar'], ['Buy milk,19 Mar']],
    ['only one word is the same', ['Call,19 Mar'], ['Call the bank,19 Mar']],
    ['a word is replaced', ['Read chapter 1'], ['Read chapter 12']],
    ['its words are reordered', ['Fly Rome to Oslo'], ['Fly Oslo to Rome']],
    ['its date differs too', ['Call Sam,19 Mar'], ['Call Sam back,20 Mar']],
    ['two stored rows match', ['Call,,Home', 'Write,,Home'], ['Visit,,Home']],
    ['two new rows match', ['Call Sam'], ['Call Sam back', 'Call Sam again']],
  ])('is added if %s', (_, formerLines, lines) => {
    expect(importTables(formerLines, lines).items[2].outcome).toBe('added');
  });

  test('keeps the date that its repeat had at the first import', () => {
    const lines = [['Water plants,every tuesday'], ['Water the plants,every tuesday']];
    expect(importTables(...lines, { today: '2027-06-01' }).todos.slice(2)).toMatchObject([
      { title: 'Water the plants', due_date: '2027-01-12' },
    ]);
  });

  test('has no mutations when it is imported again', () => {
    const account = new ImportAccount();
    account.importFile(buildTable('Call Sam'));
    account.importFile(buildTable('Call Sam back'));
    const { items } = account.planFile(buildTable('Call Sam back'));
    expect(items.flatMap(({ mutations }) => mutations)).toEqual([]);
  });

  test('is renamed in an Outlook calendar', () => {
    const account = new ImportAccount();
    account.importFile(buildOutlook('Fair,3/15/2027', 'Team lunch,3/19/2027,12:30'));
    const text = buildOutlook('Fair,3/15/2027', 'Team lunch at Rosa’s,3/19/2027,12:30');
    expect(account.importFile(text).events).toMatchObject([{}, { title: 'Team lunch at Rosa’s' }]);
  });
});
