import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildCheck, buildGoal, buildVision } from '../../../test/support/rows';
import { buildLoopFiles, buildLoopZip, buildZip } from '../../../test/support/trackerFiles';
import { deleteRow, putRow, updateRow } from '../../records/mutations';
import { buildRow } from '../../records/validation';
import { buildAmountFields } from '../../routines/dayAmounts';

const STRETCH = {
  name: 'Stretch',
  entries: [
    '2027-01-03,YES_MANUAL,"Hips, mostly"',
    '2027-01-02,SKIP,',
    '2027-01-01,YES_AUTO,',
    '2026-12-31,NO,Forgot',
    '2026-12-30,YES_MANUAL,',
  ],
};
const WATER = {
  name: 'Water',
  target: 'glasses,AT_LEAST,8.0',
  entries: ['2027-01-03,8000,', '2027-01-02,2500,'],
};

const importHabits = (...habits) => new ImportAccount().importFile(buildLoopZip(habits));
const listDates = (rows) => rows.map(({ date }) => date).sort();
const findDay = ({ routine_days }, date) => routine_days.find((day) => day.date === date);
const listOutcomes = ({ items }) => items.map(({ outcome }) => outcome);

describe('a yes-or-no habit', () => {
  test('becomes a routine that starts with its first entry', () => {
    expect(importHabits(STRETCH).routines).toMatchObject([
      { title: 'Stretch', freq_type: 'daily', start_date: '2026-12-30', end_date: null },
    ]);
  });

  test('has a check only for a manual yes', () => {
    expect(listDates(importHabits(STRETCH).routine_checks)).toEqual(['2026-12-30', '2027-01-03']);
  });

  test('has a one-day break for a skip', () => {
    const { breaks, routines } = importHabits(STRETCH);
    expect(breaks).toMatchObject([
      { routine_id: routines[0].id, start_date: '2027-01-02', end_date: '2027-01-02' },
    ]);
  });

  test('keeps the notes of checked and unchecked days', () => {
    const notes = importHabits(STRETCH).routine_days.map(({ note }) => note);
    expect(notes.sort()).toEqual(['Forgot', 'Hips, mostly']);
  });

  test('ends on its last entry if it is archived', () => {
    expect(importHabits({ ...STRETCH, isArchived: true }).routines[0].end_date).toBe('2027-01-03');
  });

  test('keeps the check of a day whose note is too long, and reports the note', () => {
    const entries = [`2027-01-03,2,${'a'.repeat(10_001)}`];
    const { routine_checks, items } = importHabits({ name: 'Write', entries });
    expect(routine_checks).toHaveLength(1);
    expect(items.at(-1).adaptations).toEqual([expect.stringContaining('note of 2027-01-03')]);
  });
});

describe('a numerical habit', () => {
  test('has its target as the daily amount', () => {
    expect(importHabits(WATER).routines).toMatchObject([{ daily_amount: 8, unit: 'glasses' }]);
  });

  test('has no daily amount to reach if its target is a maximum', () => {
    const { routines } = importHabits({ ...WATER, target: 'cups,AT_MOST,2' });
    expect(routines).toMatchObject([{ daily_amount: null, unit: 'cups' }]);
  });

  test('keeps a maximum in the note of its first day, beside the amount', () => {
    const result = importHabits({ ...WATER, target: 'cups,AT_MOST,2' });
    expect(findDay(result, '2027-01-02')).toMatchObject({ amount: 2.5, note: 'At most 2 cups' });
  });

  test('stores an amount as typing it would', () => {
    const result = importHabits(WATER);
    expect(findDay(result, '2027-01-02')).toMatchObject(
      buildAmountFields({ routine: result.routines[0] }, 2.5),
    );
  });

  test.each([
    ['a daily minimum', '1,1', 'AT_LEAST,3', ['2027-01-04']],
    ['a daily maximum', '1,1', 'AT_MOST,2', ['2027-01-02', '2027-01-03']],
    ['a weekly total', '1,7', 'AT_LEAST,20', ['2027-01-03', '2027-01-04']],
  ])('has the checks that %s implies', (_, frequency, target, dates) => {
    const entries = ['2027-01-04,3000,', '2027-01-03,1000,', '2027-01-02,NO,', '2027-01-01,SKIP,'];
    const habit = { name: 'Tea', frequency, target: `cups,${target}`, entries };
    expect(listDates(importHabits(habit).routine_checks)).toEqual(dates);
  });

  test('rounds a third decimal and reports it', () => {
    const { routine_days, items } = importHabits({ ...WATER, entries: ['2027-01-03,1236,'] });
    expect(routine_days[0].amount).toBe(1.24);
    expect(items.at(-1).adaptations).toEqual(['Its amounts are rounded to two decimals.']);
  });
});

test.each([
  ['7,7', 'daily', null, false],
  ['3,7', 'weekly_n', 3, false],
  ['10,30', 'monthly_n', 10, false],
  ['2,31', 'monthly_n', 2, false],
  ['2,3', 'weekly_n', 5, true],
  ['1,2', 'weekly_n', 3, true],
  ['1,14', 'monthly_n', 2, true],
  ['1,90', 'monthly_n', 1, true],
])('the frequency %s becomes %s %s', (frequency, freq_type, freq_count, isAdapted) => {
  const { routines, items } = importHabits({ ...STRETCH, frequency });
  expect(routines).toMatchObject([{ freq_type, freq_count }]);
  expect(items.at(-1).adaptations).toHaveLength(isAdapted ? 1 : 0);
});

describe('the note of a habit’s first day', () => {
  const LONG_TEXT = 'Stretch '.repeat(11).trim();

  test.each([
    [
      'its question and description',
      { texts: 'Stretched?,Ten minutes' },
      'Stretched?\nTen minutes',
    ],
    ['a name that is too long', { name: LONG_TEXT }, LONG_TEXT],
    ['a unit that is too long', { target: `${LONG_TEXT},AT_LEAST,1` }, `Unit: ${LONG_TEXT}`],
  ])('keeps %s before the day’s own note', (_, fields, text) => {
    const habit = { name: 'Stretch', entries: ['2027-01-03,NO,Forgot'], ...fields };
    expect(importHabits(habit).routine_days).toMatchObject([{ note: `${text}\n\nForgot` }]);
  });

  test('is not added again by a later export of a habit without entries', () => {
    const account = new ImportAccount();
    const habits = [{ name: 'Stretch', texts: 'Stretched?,', entries: [] }];
    account.importFile(buildLoopZip(habits, '2027-01-03'));
    expect(account.importFile(buildLoopZip(habits, '2027-01-07')).routine_days).toMatchObject([
      { date: '2027-01-03', note: 'Stretched?' },
    ]);
  });
});

describe('the archive', () => {
  const OLD_HABITS =
    'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Swim,,,2,7,#00897B';

  test.each([
    ['without a header', { '001 Swim/Checkmarks.csv': '2019-05-03,2\n2019-05-02,1\n' }],
    [
      'in the table of all habits',
      { 'Checkmarks.csv': 'Date,Swim,\n2019-05-03,2,\n2019-05-02,1,' },
    ],
  ])('of an older version has its checks %s', (_, files) => {
    const result = new ImportAccount().importFile(buildZip({ 'Habits.csv': OLD_HABITS, ...files }));
    expect(result.routines).toMatchObject([{ freq_count: 2 }]);
    expect(listDates(result.routine_checks)).toEqual(['2019-05-03']);
  });

  test('matches a directory by its number', () => {
    const { routines, routine_checks } = importHabits(
      { name: '산책', entries: [] },
      { name: '독서', entries: ['2027-01-03,2,'] },
    );
    expect(routines.find(({ id }) => id === routine_checks[0].routine_id).title).toBe('독서');
  });

  test('may have been zipped again inside a directory', () => {
    const files = Object.entries(buildLoopFiles([STRETCH])).flatMap(([path, text]) => [
      [`__MACOSX/2027 Loop/${path}`, '\0\x05'],
      [`2027 Loop/${path}`, text],
    ]);
    const result = new ImportAccount().importFile(buildZip(Object.fromEntries(files)));
    expect(result.routine_checks).toHaveLength(2);
  });

  test('of a single habit leaves out the others that it lists', () => {
    expect(importHabits({ name: 'Swim' }, STRETCH).routines).toMatchObject([{ title: 'Stretch' }]);
  });

  test('may hold two habits with one name', () => {
    expect(importHabits(STRETCH, STRETCH).routines).toHaveLength(2);
  });

  test('is refused with the row that cannot be read', () => {
    expect(() => importHabits({ name: 'Swim', entries: ['2027-01-03,perhaps,'] })).toThrow(
      '“2027-01-03,perhaps” in 001 Swim/Checkmarks.csv',
    );
  });

  test('is asked for when Habits.csv is chosen alone', () => {
    expect(() => new ImportAccount().planFile(OLD_HABITS)).toThrow('whole zip');
  });
});

describe('the goal', () => {
  test('is by default a new one under a new vision', () => {
    const { visions, goals, routines } = importHabits(STRETCH);
    expect(goals).toMatchObject([
      { id: routines[0].goal_id, vision_id: visions[0].id, start_date: '2026-12-30' },
    ]);
  });

  test('is the one that the user picks', () => {
    const vision = buildVision();
    const goal = buildGoal({ vision_id: vision.id });
    const account = new ImportAccount().addRows({ visions: [vision], goals: [goal] });
    const result = account.importFile(buildLoopZip([STRETCH]), { goalId: goal.id });
    expect(result).toMatchObject({ goals: [{ id: goal.id }], routines: [{ goal_id: goal.id }] });
  });

  test('of a later habit is that of the habits that are here', () => {
    const account = new ImportAccount();
    account.importFile(buildLoopZip([STRETCH]));
    const { goals, routines } = account.importFile(buildLoopZip([WATER, STRETCH]));
    expect([goals.length, routines.length]).toEqual([1, 2]);
  });
});

describe('after a first import', () => {
  const FILE = buildLoopZip([STRETCH, WATER], '2027-01-04');
  const NEWER_FILE = buildLoopZip([
    { ...STRETCH, entries: ['2027-01-06,YES_MANUAL,', '2027-01-03,NO,', '2026-12-30,YES_MANUAL,'] },
    { ...WATER, entries: ['2027-01-03,8000,', '2027-01-02,4000,'] },
  ]);
  let account, importId, stretch;

  beforeEach(() => {
    account = new ImportAccount();
    importId = account.importFile(FILE).importId;
    stretch = account.rows.routines.find(({ title }) => title === 'Stretch');
  });

  const listStretchChecks = () =>
    listDates(account.rows.routine_checks.filter(({ routine_id }) => routine_id === stretch.id));

  function typeWaterAmount(amount) {
    const { id, routine_id } = findDay(account.rows, '2027-01-02');
    const fields = buildAmountFields({ routine: { id: routine_id } }, amount);
    account.commit([updateRow('routine_days', id, fields)]);
  }

  test('the same file writes nothing, whatever the user has changed', () => {
    typeWaterAmount(7);
    account.commit([
      updateRow('routines', stretch.id, { title: 'Yoga' }),
      deleteRow('routine_checks', buildCheck(stretch, '2027-01-03').id),
      putRow('routine_checks', buildCheck(stretch, '2027-01-05')),
      deleteRow('breaks', account.rows.breaks[0].id),
    ]);
    const unchanged = { outcome: 'unchanged', mutations: [] };
    expect(account.planFile(FILE).items).toMatchObject([unchanged, unchanged]);
  });

  test('a newer file adds and removes only the checks that it changed', () => {
    account.commit([putRow('routine_checks', buildCheck(stretch, '2027-01-05'))]);
    account.importFile(NEWER_FILE);
    expect(listStretchChecks()).toEqual(['2026-12-30', '2027-01-05', '2027-01-06']);
  });

  test('a newer file clears the skips and notes that it no longer has', () => {
    const { breaks, routine_days } = account.importFile(NEWER_FILE);
    expect([breaks, routine_days.filter(({ note }) => note)]).toEqual([[], []]);
  });

  test('a newer file changes an amount', () => {
    expect(findDay(account.importFile(NEWER_FILE), '2027-01-02').amount).toBe(4);
  });

  test.each([
    [false, 7],
    [true, 4],
  ])('with prefersFile %s, an amount that both changed is %d', (prefersFile, amount) => {
    typeWaterAmount(7);
    const day = findDay(account.importFile(NEWER_FILE, { prefersFile }), '2027-01-02');
    expect(day).toMatchObject({ amount, increments: [{ amount }] });
  });

  test('an older file does not undo a newer one', () => {
    account.importFile(NEWER_FILE);
    account.importFile(FILE);
    expect(listStretchChecks()).toEqual(['2026-12-30', '2027-01-06']);
  });

  test('a deleted routine gains no history from a newer file', () => {
    account.commit([deleteRow('routines', stretch.id)]);
    expect(account.importFile(NEWER_FILE).routines).toMatchObject([{ title: 'Water' }]);
    expect(listStretchChecks()).toEqual([]);
  });

  describe('a habit that was renamed in Loop', () => {
    const YOGA = {
      ...STRETCH,
      name: 'Yoga',
      entries: ['2027-01-06,YES_MANUAL,', ...STRETCH.entries],
    };

    test('continues its routine', () => {
      expect(account.importFile(buildLoopZip([YOGA, WATER])).routines).toHaveLength(2);
      expect(listStretchChecks()).toContain('2027-01-06');
    });

    test('is not doubled by the older file', () => {
      account.importFile(buildLoopZip([YOGA, WATER]));
      expect(account.importFile(FILE).routines).toHaveLength(2);
    });

    test('is already here under its former name after Undo', () => {
      account.undoImport(account.importFile(buildLoopZip([YOGA, WATER])).importId);
      expect(listOutcomes(account.planFile(FILE))).toEqual(['unchanged', 'unchanged']);
    });

    test('stays apart from a new habit with its former name', () => {
      account.importFile(buildLoopZip([YOGA, WATER]));
      const newHabit = { name: 'Stretch', entries: ['2027-01-07,YES_MANUAL,'] };
      expect(account.importFile(buildLoopZip([YOGA, WATER, newHabit])).routines).toHaveLength(3);
      expect(listStretchChecks()).not.toContain('2027-01-07');
    });
  });

  test('an account restored from its backup already has the file', () => {
    const otherAccount = new ImportAccount();
    otherAccount.importFile(account.exportFile('backup'));
    expect(listOutcomes(otherAccount.planFile(FILE))).toEqual(['unchanged', 'unchanged']);
  });

  test('its backup restores the amount of a checked day', () => {
    const result = new ImportAccount().importFile(account.exportFile('backup'));
    expect(result.routine_days).toHaveLength(account.rows.routine_days.length);
  });

  test('Undo keeps a note that the user added to an imported check', () => {
    const { id, routine_id, date, created_at } = buildCheck(stretch, '2026-12-30');
    const day = buildRow('routine_days', { id, routine_id, date, note: 'Mine' }, created_at);
    account.commit([putRow('routine_days', day)]);
    expect(findDay(account.undoImport(importId), date).note).toBe('Mine');
  });

  test('Undo keeps the checks of a routine whose skipped day was edited', () => {
    const dates = listStretchChecks();
    const skip = account.rows.breaks.find(({ routine_id }) => routine_id === stretch.id);
    account.commit([updateRow('breaks', skip.id, { end_date: '2027-01-07' })]);
    account.undoImport(importId);
    expect(listStretchChecks()).toEqual(dates);
  });

  test('Undo empties the account', () => {
    account.undoImport(importId);
    expect(Object.values(account.rows).flat()).toEqual([]);
  });
});

describe('a habit that is archived in Loop after its import', () => {
  const ARCHIVED_FILE = buildLoopZip([{ ...STRETCH, isArchived: true }]);
  let account;

  beforeEach(() => {
    account = new ImportAccount();
    account.importFile(buildLoopZip([STRETCH]));
  });

  test('is previewed with its new end', () => {
    expect(account.planFile(ARCHIVED_FILE).items).toMatchObject([
      { reason: 'The file has a different start or end.' },
    ]);
  });

  test('continues if it has been checked here since', () => {
    account.addRows({ routine_checks: [buildCheck(account.rows.routines[0], '2027-01-07')] });
    expect(account.importFile(ARCHIVED_FILE).routines).toMatchObject([{ end_date: null }]);
  });
});
