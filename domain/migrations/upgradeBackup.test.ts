import { ImportAccount } from '../../test/support/ImportAccount';
import { listRoutinesWithChecks, readReleaseFixture } from '../../test/support/release';
import { listOccurrences } from '../events/occurrences';

const BACKUP = readReleaseFixture('backup.json');

describe.each([
  ['its own account', JSON.parse(BACKUP).user_id],
  ['another account', undefined],
])('a version 1 backup restored into %s', (_, userId) => {
  let account;

  beforeEach(() => {
    account = new ImportAccount({ userId });
    account.importFile(BACKUP);
  });

  test('has one routine with all the checks of its chain', () => {
    expect(listRoutinesWithChecks(account.rows, 'Easy run')).toMatchObject([
      {
        earlier_frequencies: [{ freq_count: 1, end_date: '2026-12-27' }],
        checks: ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-05', '2027-01-06'],
      },
    ]);
  });

  test('has the occurrences that the release showed', () => {
    const january = { start: '2027-01-01', end: '2027-01-31' };

    expect(listOccurrences(account.rows.events, january)).toMatchObject([
      { date: '2027-01-02', event: { title: 'Club run' } },
      { date: '2027-01-10', event: { title: 'Club race' } },
      { date: '2027-01-23', event: { note: 'Bring a torch' } },
    ]);
  });

  test('adds nothing a second time', () => {
    expect(account.planFile(BACKUP).items.flatMap(({ mutations }) => mutations)).toEqual([]);
  });
});

test.each([
  ['without one of its tables', BACKUP.replace('"todos":', '"other":')],
  ['with an invalid routine', BACKUP.replace('"end_date":"2026-12-27"', '"end_date":7')],
  ['with an invalid check of a successor', BACKUP.replace('"date":"2027-01-06"', '"date":null')],
])('a version 1 backup %s is damaged', (_, text) => {
  expect(() => new ImportAccount().planFile(text)).toThrow('This backup is damaged');
});
