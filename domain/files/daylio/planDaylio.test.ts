import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildDiaryEntry } from '../../../test/support/rows';
import { buildDaylioText } from '../../../test/support/trackerFiles';
import { updateRow } from '../../records/mutations';

const MORNING = { time: '8:05 am', mood: 'meh', note: 'Slow start' };
const EVENING = { time: '6:50 pm', mood: 'rad', activities: 'friends | cooking', title: 'Supper' };
const MORNING_TEXT = '8:05 am – Slow start\nmeh';
const EVENING_TEXT = '6:50 pm – Supper\nrad · friends, cooking';

const importMoments = (moments, answers) =>
  new ImportAccount().importFile(buildDaylioText(moments), answers);

test('a day’s rows become timed moments, earliest first', () => {
  expect(importMoments([EVENING, MORNING]).diary_entries).toMatchObject([
    { date: '2026-11-03', body: `${MORNING_TEXT}\n\n${EVENING_TEXT}` },
  ]);
});

test.each([
  [['rad', 'meh'], 4],
  [['awful', 'awful', 'bad'], 1],
  [['Good', 'sleepy'], 4],
  [['sleepy'], null],
])('the moods %j average %s', (moods, average) => {
  expect(importMoments(moods.map((mood) => ({ mood }))).diary_entries[0].mood).toBe(average);
});

test('a note loses its HTML', () => {
  const { diary_entries } = importMoments([{ note: '<b>Tea</b> &amp; toast<br>Then rain' }]);
  expect(diary_entries[0].body).toBe('09:15 – Tea & toast\nThen rain\ngood');
});

test('the scales of a newer file are kept', () => {
  const text = 'full_date,time,mood,activities,scales,note\n2026-11-03,09:15,bad,,Sleep: 4,Tired';
  expect(new ImportAccount().importFile(text).diary_entries[0].body).toBe(
    '09:15 – Tired\nbad · Sleep: 4',
  );
});

test.each([
  ['an unreadable date', { date: 'someday' }, '“someday”'],
  ['too much text', { date: '2026-11-04', note: 'a'.repeat(10_001) }, '10,000 characters'],
])('a row with %s is left out with its reason', (_, moment, reason) => {
  const { items } = importMoments([MORNING, moment]);
  expect(items[1]).toMatchObject({ outcome: 'skipped', reason: expect.stringContaining(reason) });
});

describe('a mood name of the user’s own', () => {
  const MOMENTS = [{ mood: 'wired' }, { mood: 'Cosy' }, { mood: 'cosy' }, MORNING];
  const moods = new Map([['cosy', 5]]);

  test('is asked about, the most frequent first', () => {
    expect(importMoments(MOMENTS).moodQuestions).toMatchObject([
      { name: 'Cosy', count: 2, mood: null },
      { name: 'wired', count: 1, mood: null },
    ]);
  });

  test('counts once it is answered', () => {
    expect(importMoments(MOMENTS, { moods }).diary_entries[0].mood).toBe(4);
  });

  test('keeps its answer in the next import', () => {
    const account = new ImportAccount();
    account.importFile(buildDaylioText(MOMENTS), { moods });
    expect(account.planFile(buildDaylioText(MOMENTS))).toMatchObject({
      items: [{ outcome: 'unchanged' }],
      moodQuestions: [{ mood: 5 }, { mood: null }],
    });
  });
});

describe('a day that has an entry', () => {
  let account;

  beforeEach(() => {
    account = new ImportAccount();
    const entry = buildDiaryEntry(account.userId, { date: '2026-11-03', body: 'Frost.', mood: 1 });
    account.addRows({ diary_entries: [entry] }).importFile(buildDaylioText([MORNING]));
  });

  test('gains the moments and keeps its text and mood', () => {
    expect(account.rows.diary_entries).toMatchObject([
      { body: `Frost.\n${MORNING_TEXT}`, mood: 1 },
    ]);
  });

  test('is not changed by the same file', () => {
    expect(account.planFile(buildDaylioText([MORNING])).items).toMatchObject([
      { outcome: 'unchanged', mutations: [] },
    ]);
  });

  test('gains only the new moment of a newer file', () => {
    const { diary_entries } = account.importFile(buildDaylioText([EVENING, MORNING]));
    expect(diary_entries[0].body).toBe(`Frost.\n${MORNING_TEXT}\n\n${EVENING_TEXT}`);
  });

  test('does not regain a moment that the user removed', () => {
    const { id } = account.rows.diary_entries[0];
    account.commit([updateRow('diary_entries', id, { body: 'Frost.' })]);
    const { diary_entries } = account.importFile(buildDaylioText([EVENING, MORNING]));
    expect(diary_entries[0].body).toBe(`Frost.\n\n${EVENING_TEXT}`);
  });

  test('loses no moment to an older file', () => {
    account.importFile(buildDaylioText([EVENING, MORNING]));
    const { diary_entries } = account.importFile(buildDaylioText([MORNING]));
    expect(diary_entries[0].body).toContain(EVENING_TEXT);
  });
});
