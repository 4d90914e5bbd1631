import { ImportAccount } from '../../../test/support/ImportAccount';
import { updateRow } from '../../records/mutations';

const HEADER =
  'Subject,Start Date,Start Time,End Date,End Time,All day event,Reminder on/off,Reminder Date,Reminder Time,Description,Location';
const DENTIST =
  'Dentist,3/19/2027,2:30:00 PM,3/19/2027,3:15:00 PM,False,True,3/19/2027,2:15:00 PM,"Card; forms\nC:\\new","Mill Lane, 4"';

const buildTable = (...lines) => [HEADER, ...lines].join('\r\n');
const importLines = (...lines) => new ImportAccount().importFile(buildTable(...lines));

test('a row of Outlook’s calendar becomes an event', () => {
  expect(importLines(DENTIST).events).toMatchObject([
    {
      title: 'Dentist',
      date: '2027-03-19',
      start_time: '14:30',
      end_time: '15:15',
      remind_min: 15,
      note: 'Card; forms\nC:\\new',
      location: 'Mill Lane, 4',
    },
  ]);
});

test.each([
  ['ends at the next midnight', 'Fair,3/19/2027,12:00:00 AM,3/20/2027,12:00:00 AM,True', null],
  ['spans two days', 'Fair,3/19/2027,12:00:00 AM,3/21/2027,12:00:00 AM,True', '2027-03-20'],
  ['names its last day', 'Fair,3/19/2027,,3/20/2027,,True', '2027-03-20'],
  ['has only a start date', 'Fair,3/19/2027', null],
])('an all-day event that %s has the right last day', (_, line, end_date) => {
  expect(importLines(line).events).toMatchObject([{ all_day: true, date: '2027-03-19', end_date }]);
});

test('a reminder that is off is not set', () => {
  expect(importLines(DENTIST.replace('True', 'False')).events[0].remind_min).toBeNull();
});

test('an unreadable reminder is reported', () => {
  expect(importLines(DENTIST.replace('2:15:00 PM', 'soon')).notices).toEqual([
    'No reminder is set for “Dentist”, because the time can’t be read.',
  ]);
});

test('a row with an unreadable time is left out with its reason', () => {
  expect(importLines(DENTIST, 'Tea,3/20/2027,teatime').items[1]).toMatchObject({
    outcome: 'skipped',
    reason: expect.stringContaining('teatime'),
  });
});

test('a start date that could be either way round is asked about', () => {
  expect(importLines('Fair,3/4/2027').ambiguousDate.text).toBe('3/4/2027');
});

test('a newer file changes the place and keeps the user’s title', () => {
  const account = new ImportAccount();
  const { events } = account.importFile(buildTable(DENTIST));
  account.commit([updateRow('events', events[0].id, { title: 'Check-up' })]);
  expect(account.importFile(buildTable(DENTIST.replace('Mill', 'Kiln'))).events).toMatchObject([
    { title: 'Check-up', location: 'Kiln Lane, 4' },
  ]);
});

test('Outlook’s tasks remain to-dos', () => {
  const text = 'Subject,Start Date,Due Date\nFile taxes,3/1/2027,3/19/2027';
  expect(new ImportAccount().importFile(text).todos).toMatchObject([{ due_date: '2027-03-19' }]);
});
