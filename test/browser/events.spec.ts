import { listAxeViolations } from './support/accessibility';
import { expectEventDays, getDayCell, getEventRow } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import { buildEvent, buildGoal, buildVision } from '../support/rows';

const getField = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}:`) });
const fillTitle = (page, title) => page.getByRole('textbox', { name: 'Title' }).fill(title);

async function setField(page, label, option) {
  await getField(page, label).click();
  await chooseOption(page, label, option);
}

async function setTime(page, label, time) {
  await getField(page, label).click();
  await page.getByLabel('Exact time').fill(time);
  await chooseOption(page, label, 'Done');
}

async function typeEvent(page, text) {
  await getButton(page, 'Add to this day').click();
  await getButton(page, 'Event').click();
  await page.getByRole('textbox', { name: 'New event' }).fill(text);
}

async function openEditor(page, title) {
  await getEventRow(page, title).click();
  await getButton(page, 'Edit event').click();
}

async function closeEventPage(page) {
  await expect(getButton(page, 'Edit event')).toBeVisible();
  await getButton(page, 'Back').click();
}

test('an event is added on the selected day, and its end follows its start', async ({
  page,
  account,
  openApp,
}) => {
  await openApp('/calendar');
  await getDayCell(page, '12 January').click();
  await typeEvent(page, 'Dentist 9am');
  await getButton(page, 'More details').click();
  await setTime(page, 'Start', '14:30');
  await setField(page, 'Reminder', '15 min before');
  await page.getByRole('textbox', { name: 'Note' }).fill('Bring the form');
  await getButton(page, 'Save event').click();

  await expect(getEventRow(page, 'Dentist')).toContainText('15 min before');
  await expect
    .poll(() => account.client.readRows('events'))
    .toMatchObject([
      {
        date: '2027-01-12',
        start_time: '14:30',
        end_time: '15:30',
        remind_min: 15,
        note: 'Bring the form',
      },
    ]);
});

test('a new event starts with the last reminder, and Today names it', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ events: [buildEvent({ date: '2027-01-04', remind_min: 30 })] });
  await openApp();
  await getButton(page, 'Add event').click();
  await expect(getField(page, 'Reminder')).toContainText('30 min before');
  await fillTitle(page, 'Dentist');
  await setField(page, 'Date', 'Tomorrow');
  await getButton(page, 'Save event').click();

  await expect(page.getByText('A free day. Tomorrow: Dentist')).toBeVisible();
});

test('an end at the start shows an error and saves nothing', async ({ page, openApp }) => {
  await openApp('/events/new?date=2027-01-12');
  await fillTitle(page, 'Dentist');
  await setTime(page, 'End', '09:00');
  await getButton(page, 'Save event').click();
  await expect(page.getByRole('alert')).toContainText(
    'The end must be after the start, on the same day.',
  );

  await getButton(page, 'Back').click();
  await chooseOption(page, 'Discard changes?', 'Discard');
  await expectEventDays(page, []);
});

test('a typed event is added in three taps, and Undo removes it', async ({ page, openApp }) => {
  await openApp('/calendar');
  await typeEvent(page, 'Lunch with Sam Friday 1–2pm');
  await expect(getButton(page, 'Remove date: Tomorrow, 13:00 – 14:00')).toBeVisible();
  await getButton(page, 'Save event').click();
  await expectEventDays(page, [8]);
  await getButton(page, 'Undo').click();
  await expectEventDays(page, []);
});

test('a title used before brings back its color, times and place', async ({
  page,
  account,
  openApp,
}) => {
  const shift = {
    title: 'Day shift',
    start_time: '07:30',
    end_time: '20:00',
    location: 'Ward 4',
    color: 'teal',
  };
  await account.client.pushRows({ events: [buildEvent({ ...shift, date: '2027-01-04' })] });
  await openApp('/calendar');
  await typeEvent(page, 'day sh tomorrow');
  await getButton(page, /^Use again: Day shift/).click();
  await getButton(page, 'Save event').click();

  await expect
    .poll(() => account.client.readRows('events'))
    .toContainEqual(expect.objectContaining({ ...shift, date: '2027-01-08' }));
});

test('a typed night shift is split at midnight on request', async ({ page, openApp }) => {
  await openApp('/calendar');
  await typeEvent(page, 'Night shift every Monday 10pm-6am');
  await getButton(page, 'Split at midnight').click();
  await expectEventDays(page, [11, 12, 18, 19, 25, 26]);
});

test('a split event is edited whole from its second day', async ({ page, openApp }) => {
  await openApp('/calendar');
  await typeEvent(page, 'Night shift 10pm-6am');
  await getButton(page, 'Split at midnight').click();
  await getDayCell(page, '8 January').click();
  await getEventRow(page, 'Night shift').click();
  await getButton(page, 'Edit event').click();
  await setTime(page, 'End', '07:00');
  await getButton(page, 'Save event').click();
  await expect(page.getByText(/22:00.+07:00 · 9 h/)).toBeVisible();
});

test('a split event is moved and deleted whole', async ({ page, openApp }) => {
  await openApp('/calendar');
  await typeEvent(page, 'Night shift 10pm-6am');
  await getButton(page, 'Split at midnight').click();
  await getEventRow(page, 'Night shift').click();
  await getButton(page, 'Move').click();
  await chooseOption(page, 'Move to', 'Tomorrow');
  await getButton(page, 'Back').click();
  await expectEventDays(page, [8, 9]);

  await getDayCell(page, '8 January').click();
  await getEventRow(page, 'Night shift').click();
  await getButton(page, 'Delete event').click();
  await expectEventDays(page, []);
});

test('a typed event ends at midnight, on its own day', async ({ page, openApp }) => {
  await openApp('/calendar');
  await typeEvent(page, 'Late shift 4pm to midnight');
  await getButton(page, 'Save event').click();
  await expect(getEventRow(page, 'Late shift')).toHaveAccessibleName('16:00 00:00 Late shift');
  await expectEventDays(page, [7]);
});

test.describe('an event from yesterday that is still running', () => {
  test.beforeEach(async ({ account }) => {
    const times = { start_time: '22:00', end_time: '23:59', continuation_end_time: '10:00' };
    const event = buildEvent({ ...times, title: 'Night shift', date: '2027-01-06' });
    await account.client.pushRows({ events: [event] });
  });

  test('is not past', async ({ page, openApp }) => {
    await openApp('/events');
    await expect(page.getByText('Coming up')).toBeVisible();
    await getEventRow(page, 'Night shift').click();
    await expect(page.getByText('Yesterday and today')).toBeVisible();
  });

  test('has its whole times in an overlap notice', async ({ page, openApp }) => {
    await openApp('/events/new?date=2027-01-06&start=21:00&end=23:00');
    await expect(page.getByText('This overlaps “Night shift” (22:00 – 10:00).')).toBeVisible();
  });
});

test('a place is copied, since a browser has no maps app', async ({
  page,
  context,
  account,
  openApp,
}) => {
  const event = buildEvent({ location: 'Rose & Crown' });
  await account.client.pushRows({ events: [event] });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(`/events/${event.id}`);
  await page.getByRole('button', { name: 'Copy the place' }).click();

  await expect(page.getByText('Text copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Rose & Crown');
});

test('the editor splits an end past midnight, with one Undo', async ({ page, openApp }) => {
  await openApp('/events/new?date=2027-01-12');
  await fillTitle(page, 'Night bus');
  await setTime(page, 'Start', '23:30');
  await expect(page.getByRole('alert')).toContainText('The end must be after the start');
  await getButton(page, 'Split at midnight').click();
  await getButton(page, 'Save event').click();
  await expectEventDays(page, [12, 13]);
  await getButton(page, 'Undo').click();
  await expectEventDays(page, []);
});

test('an event takes a second reminder', async ({ page, account, openApp }) => {
  const event = buildEvent({ date: '2027-01-12', remind_min: 15 });
  await account.client.pushRows({ events: [event] });
  await openApp(`/events/${event.id}`);
  await getButton(page, 'Edit event').click();
  await setField(page, 'Second reminder', '1 day before');
  await getButton(page, 'Save event').click();
  await expect(page.getByText('1 day before · 15 min before')).toBeVisible();
});

test('an event with a goal is listed on the page of that goal', async ({
  page,
  account,
  openApp,
}) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  const event = buildEvent({ goal_id: goal.id });
  await account.client.pushRows({ visions: [vision], goals: [goal], events: [event] });
  await openApp(`/events/${event.id}`);
  await getButton(page, new RegExp(`^${goal.title}`)).click();
  await expect(getEventRow(page, event.title)).toBeVisible();
});

test('a custom reminder takes any number of minutes up to four weeks', async ({
  page,
  openApp,
}) => {
  await openApp('/events/new');
  await setField(page, 'Reminder', 'Custom…');
  const input = page.getByRole('textbox', { name: 'How long before' });
  await input.fill('50000');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 0 to 40,320.');
  await input.fill('95');
  await chooseOption(page, 'Custom reminder', 'Done');
  await expect(getField(page, 'Reminder')).toHaveText('1 h 35 min before');
});

test('an all-day event spans days', async ({ page, openApp }) => {
  await openApp('/events/new?date=2027-01-15');
  await fillTitle(page, 'Porto trip');
  await page.getByRole('switch', { name: 'All day' }).click();
  await setField(page, 'Last day', '18 January 2027');
  await getButton(page, 'Save event').click();
  await expectEventDays(page, [15, 16, 17, 18]);
  await getDayCell(page, '16 January').click();
  await expect(getEventRow(page, 'Porto trip')).toContainText('Day 2 of 4');
});

test('a duplicate notes its overlap with the original, and still saves', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ events: [buildEvent()] });
  await openApp('/calendar');
  await getEventRow(page, 'Physio appointment').click();
  await expect(page.getByRole('heading', { name: 'Physio appointment' })).toBeVisible();
  await expect(page.getByText('This overlaps')).toBeHidden();

  await getButton(page, 'Duplicate').click();
  await expect(page.getByText('This overlaps “Physio appointment” (10:00 – 10:45).')).toBeVisible();
  await getButton(page, 'Save event').click();
  await expect(getEventRow(page, 'Physio appointment')).toHaveCount(2);
});

test('a deleted event comes back with Undo', async ({ page, account, openApp }) => {
  await account.client.pushRows({ events: [buildEvent()] });
  await openApp('/calendar');
  await getEventRow(page, 'Physio appointment').click();
  await getButton(page, 'Delete event').click();
  await expectEventDays(page, []);
  await getButton(page, 'Undo').click();
  await expectEventDays(page, [7]);
});

test('a custom repeat runs on chosen weekdays a number of times', async ({ page, openApp }) => {
  await openApp('/events/new?date=2027-01-12');
  await fillTitle(page, 'Swimming');
  await setField(page, 'Repeat', 'Custom…');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  expect(await listAxeViolations(page)).toEqual([]);
  await chooseOption(page, 'Custom repeat', 'Done');
  await setField(page, 'Stop repeating', 'After a number of times…');
  await page.getByRole('textbox', { name: 'Number of times' }).fill('3');
  await chooseOption(page, 'Stop repeating', 'Done');
  await getButton(page, 'Save event').click();
  await expectEventDays(page, [12, 14, 19]);
});

test('a repeat on the last Friday stops after a date', async ({ page, openApp }) => {
  await openApp('/events/new?date=2027-01-29');
  await setField(page, 'Repeat', 'Every month on the last Friday');
  await setField(page, 'Stop repeating', 'After a date…');
  await chooseOption(page, 'Repeat until', '3 months');
  await expect(page.getByText(/^Then /)).toHaveText('Then 26 Feb · 26 Mar');
});

test('a monthly repeat moved to 31 August clamps to the end of shorter months', async ({
  page,
  openApp,
}) => {
  await openApp('/events/new?date=2027-08-10');
  await setField(page, 'Repeat', 'Every month on the 10th');
  await setField(page, 'Date', '31 August 2027');
  await expect(page.getByText(/^Then /)).toHaveText(/30 Sept? · 31 Oct · 30 Nov/);
});

test.describe('a weekly event', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    const series = buildEvent({ title: 'Choir', date: '2027-01-11', rrule: 'FREQ=WEEKLY' });
    await account.client.pushRows({ events: [series] });
    await openApp('/calendar?date=2027-01-18');
    await expectEventDays(page, [11, 18, 25]);
  });

  for (const [scope, expectedDays] of [
    ['This event', [11, 20, 25]],
    ['This and following', [11, 20, 27]],
    ['All events', [13, 20, 27]],
  ]) {
    test(`moves to another day with the scope "${scope}"`, async ({ page }) => {
      await openEditor(page, 'Choir');
      await setField(page, 'Date', '20 January 2027');
      await getButton(page, 'Save event').click();
      await chooseOption(page, 'Change a repeating event', scope);
      await expect(page.getByText(/^Wednesday,? 20 January$/)).toBeVisible();
      await closeEventPage(page);
      await expectEventDays(page, expectedDays);
      await getButton(page, 'Undo').click();
      await expectEventDays(page, [11, 18, 25]);
    });
  }

  async function renameChoir(page, title, scope) {
    await openEditor(page, 'Choir');
    await fillTitle(page, title);
    await getButton(page, 'Save event').click();
    await chooseOption(page, 'Change a repeating event', scope);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await closeEventPage(page);
    await expect(getEventRow(page, title)).toBeVisible();
  }

  test('names the changed occurrences that a new repeat would drop', async ({ page }) => {
    await renameChoir(page, 'Concert', 'This event');
    await getDayCell(page, '11 January').click();
    await openEditor(page, 'Choir');
    await setField(page, 'Repeat', 'Every 2 weeks on Monday');
    await getButton(page, 'Save event').click();
    await expect(page.getByText('18 Jan · Concert')).toBeVisible();
    await getButton(page, 'Remove and save').click();
    await closeEventPage(page);
    await expectEventDays(page, [11, 25]);
    await getButton(page, 'Undo').click();
    await expectEventDays(page, [11, 18, 25]);
  });

  test('is deleted whole after an edit of this and following', async ({ page }) => {
    await renameChoir(page, 'Band', 'This and following');
    await getEventRow(page, 'Band').click();
    await getButton(page, 'Delete event').click();
    await chooseOption(page, 'Delete a repeating event', 'All events');
    await expectEventDays(page, []);
  });

  test('is found in Events by the title of one occurrence', async ({ page, account }) => {
    await renameChoir(page, 'Concert', 'This event');
    await expect.poll(() => account.client.readRows('events')).toHaveLength(2);
    await page.goto('/events');
    await page.getByLabel('Search events').fill('concert');
    await expect(getEventRow(page, 'Concert')).toContainText('18 Jan');
  });

  test('is deleted in each scope, and restored by Undo', async ({ page }) => {
    for (const [scope, expectedDays] of [
      ['This event', [11, 25]],
      ['This and following', [11]],
      ['All events', []],
    ]) {
      await getButton(page, 'Actions for Choir').click();
      await chooseOption(page, 'Choir', 'Delete');
      await chooseOption(page, 'Delete a repeating event', scope);
      await expectEventDays(page, expectedDays);
      await getButton(page, 'Undo').click();
      await expectEventDays(page, [11, 18, 25]);
    }
  });

  test('shows a changed occurrence on a second device', async ({ page, account, openDevice }) => {
    await renameChoir(page, 'Concert', 'This event');
    await expect.poll(() => account.client.readRows('events')).toHaveLength(2);

    const otherPage = await openDevice('/calendar?date=2027-01-18');
    await expect(getEventRow(otherPage, 'Concert')).toBeVisible();
    await expect(getEventRow(otherPage, 'Choir')).toBeHidden();
  });
});

test('Today lists events by time and counts down to the next', async ({
  page,
  account,
  openApp,
}) => {
  const bookClub = buildEvent({
    title: 'Book club',
    date: TODAY,
    start_time: '19:30',
    end_time: '22:00',
  });
  await account.client.pushRows({ events: [bookClub, buildEvent({ date: TODAY })] });
  await page.clock.setFixedTime(`${TODAY}T09:20:00Z`);
  await openApp();
  await expect(getEventRow(page, '(Physio|Book)')).toHaveText([
    /Physio appointmentin 40 min$/,
    /Book club$/,
  ]);
});
