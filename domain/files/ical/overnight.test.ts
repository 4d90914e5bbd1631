import { buildCalendarText, buildVevent } from '../../../test/support/calendarFiles';
import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildEvent } from '../../../test/support/rows';
import { listOccurrences } from '../../events/occurrences';
import { deriveId } from '../../records/ids';

const NIGHT = { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' };

describe.each([null, 'FREQ=MONTHLY;BYMONTHDAY=30'])('an export with the rule %s', (rrule) => {
  const events = [buildEvent({ ...NIGHT, date: '2027-01-30', rrule })];
  const account = new ImportAccount().addRows({ events });
  const file = account.exportFile('events');

  test('ends on the next day', () => {
    expect(file.split('\r\n')).toContain('DTEND:20270131T060000');
  });

  test('reaches another account as one event', () => {
    expect(new ImportAccount().importFile(file).events).toMatchObject([NIGHT]);
  });

  test('changes nothing in the same account', () => {
    expect(account.planFile(file).items).toMatchObject([{ outcome: 'unchanged' }]);
  });
});

test('an event that release 1.0.0 imported as two rows is unchanged by the same file', () => {
  const file = buildCalendarText(
    buildVevent('SUMMARY:Night train', 'DTSTART:20270201T220000', 'DTEND:20270202T060000'),
  );
  const { userId } = new ImportAccount();
  const [event] = new ImportAccount({ userId }).importFile(file).events;
  const evening = { ...event, continuation_end_time: null };
  const morningTimes = { date: '2027-02-02', start_time: '00:00', end_time: '06:00' };
  const morning = { ...evening, ...morningTimes, id: deriveId(event.id, 'segment:1') };

  const account = new ImportAccount({ userId }).addRows({ events: [evening, morning] });
  expect(account.planFile(file).items).toMatchObject([{ outcome: 'unchanged' }]);
});

describe('an event that ends at midnight', () => {
  const lines = ['SUMMARY:Late shift', 'DTSTART:20270201T160000', 'DTEND:20270202T000000'];
  const file = buildCalendarText(buildVevent(...lines));
  const account = new ImportAccount();
  const { events, items } = account.importFile(file);

  function createReleasedAccount() {
    const releasedEvent = { ...events[0], continuation_end_time: null };
    return new ImportAccount({ userId: account.userId }).addRows({ events: [releasedEvent] });
  }

  test('needs no adaptation', () => {
    expect(items[0].adaptations).toEqual([]);
  });

  test('does not show on the next day', () => {
    expect(listOccurrences(events, { start: '2027-02-02', end: '2027-02-02' })).toEqual([]);
  });

  test('is exported with the same end', () => {
    expect(account.exportFile('events').split('\r\n')).toContain('DTEND:20270202T000000');
  });

  test('regains the last minute that release 1.0.0 omitted', () => {
    const result = createReleasedAccount().importFile(file);
    expect(result.events).toMatchObject([{ continuation_end_time: '00:00' }]);
  });

  test('is removed by a cancellation after release 1.0.0 imported it', () => {
    const cancellation = buildCalendarText(buildVevent(...lines, 'STATUS:CANCELLED'));
    expect(createReleasedAccount().importFile(cancellation).events).toEqual([]);
  });
});
