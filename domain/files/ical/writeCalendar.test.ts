import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildEvent, buildGoal, buildVision } from '../../../test/support/rows';
import { SeriesCalendar } from '../../../test/support/SeriesCalendar';

const REMINDERS = { remind_min: 1440, second_remind_min: 15 };

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id, title: 'Run, then rest' });
const event = buildEvent({ ...REMINDERS, color: 'teal', goal_id: goal.id });
const account = new ImportAccount().addRows({ visions: [vision], goals: [goal], events: [event] });
const file = account.exportFile('events');

test.each(['COLOR:turquoise', 'CATEGORIES:Run\\, then rest'])('the export has %s', (line) => {
  expect(file.split('\r\n')).toContain(line);
});

test('both reminders reach another account', () => {
  expect(new ImportAccount().importFile(file).events).toMatchObject([REMINDERS]);
});

test('importing the export into the same account changes nothing', () => {
  expect(account.planFile(file).items).toMatchObject([{ outcome: 'unchanged' }]);
});

test.each([
  ['deleted', (calendar) => calendar.delete('02-08', 'this')],
  ['moved', (calendar) => calendar.move('02-08', '02-09', 'this')],
])('a series with an occurrence %s since the export is reported as changed', (_name, change) => {
  const seriesAccount = new ImportAccount();
  const calendar = SeriesCalendar.create({}, seriesAccount.store);
  const olderFile = seriesAccount.exportFile('events');
  change(calendar);
  expect(seriesAccount.planFile(olderFile).items).toMatchObject([
    { outcome: 'skipped', reason: expect.stringContaining('changed here') },
  ]);
});
