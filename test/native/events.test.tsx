import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { deleteRow, updateRow } from '@domain/records/mutations';

import { answerDialog, fillField, openPath, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { buildEvent, buildGoal, buildVision } from '../support/rows';
import { SeriesCalendar } from '../support/SeriesCalendar';

test('the editor renames an occurrence and those that follow it', async () => {
  const { store } = (await renderApp()).runtime;
  const calendar = await act(async () => SeriesCalendar.create({}, store));

  await openPath(`/events/${calendar.rows[0].id}/edit?date=2027-02-15`);
  await fillField('Title', 'Band');
  await pressButton('Save event');
  await answerDialog('This and following');

  expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
});

test('a typed event is added from the month in three taps', async () => {
  const app = await renderApp({ path: '/calendar' });
  await pressButton('Add to this day');
  await pressButton('Event');
  await fillField('New event', 'Lunch with Sam Friday 1–2pm');
  await pressButton('Save event');

  expect(app.listRows('events')).toMatchObject([
    { title: 'Lunch with Sam', date: '2027-01-08', start_time: '13:00', end_time: '14:00' },
  ]);
});

test.each([
  ['Rose & Crown', `${Platform.OS === 'ios' ? 'maps:' : 'geo:0,0'}?q=Rose%20%26%20Crown`],
  ['Online, https://example.com/call', 'https://example.com/call'],
])('the place "%s" opens %s', async (location, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const event = buildEvent({ location });
  await renderApp({ rows: { events: [event] }, path: `/events/${event.id}` });
  await pressButton(new RegExp(location));

  expect(openUrl).toHaveBeenLastCalledWith(url);
});

test('the editor keeps a goal that its series took before the former one was deleted', async () => {
  const vision = buildVision();
  const goals = [1, 2].map(() => buildGoal({ vision_id: vision.id }));
  const app = await renderApp({ rows: { visions: [vision], goals } });
  const calendar = await act(async () =>
    SeriesCalendar.create({ goal_id: goals[0].id }, app.runtime.store),
  );
  await openPath(`/events/${calendar.rows[0].id}/edit?date=2027-02-15`);

  await act(async () => calendar.edit('02-01', 'all', { goal_id: goals[1].id }));
  await app.commit([deleteRow('goals', goals[0].id)]);
  await fillField('Title', 'Band');
  await pressButton('Save event');
  await answerDialog('All events');

  expect(calendar.rows).toMatchObject([{ title: 'Band', goal_id: goals[1].id }]);
});

test('the editor keeps a change that arrives while it asks for the scope', async () => {
  const { store } = (await renderApp()).runtime;
  const calendar = await act(async () => SeriesCalendar.create({}, store));
  await openPath(`/events/${calendar.rows[0].id}/edit?date=2027-02-15`);
  await fillField('Title', 'Band');
  await pressButton('Save event');

  await act(async () => calendar.edit('02-15', 'this', { note: 'Bring scores' }));
  await answerDialog('This event');

  expect(calendar.getTarget('02-15').draft).toMatchObject({ title: 'Band', note: 'Bring scores' });
});

test('the editor restores a former series that was deleted while it was open', async () => {
  const app = await renderApp();
  const calendar = await act(async () => SeriesCalendar.create({}, app.runtime.store));
  const { id } = calendar.rows[0];
  await act(async () => calendar.edit('02-15', 'this', { title: 'Concert' }));
  await app.commit([updateRow('events', id, { rrule: null })]);
  await openPath(`/events/${id}/edit`);

  await act(async () => calendar.delete('02-01', 'this'));
  await fillField('Title', 'Band');
  await pressButton('Save event');

  expect(calendar.listValues('title')).toEqual(['Band', 'Concert']);
});

describe('the page of a weekly occurrence', () => {
  async function openPage(date, fields = { rrule: 'FREQ=WEEKLY' }) {
    const { store } = (await renderApp()).runtime;
    const calendar = await act(async () => SeriesCalendar.create(fields, store));
    await openPath(`/events/${calendar.rows[0].id}?date=2027-${date}`);
    return calendar;
  }

  async function moveAndRepeatDaily(calendar) {
    await act(async () => calendar.move('02-08', '02-25'));
    const changes = { date: '2027-02-24', rrule: 'FREQ=DAILY' };
    let undoMutations;
    await act(async () => (undoMutations = calendar.edit('02-25', 'following', changes)));
    return undoMutations;
  }

  test('follows it past its neighbors and into a new repeat', async () => {
    await moveAndRepeatDaily(await openPage('02-08'));

    expect(screen.getByText(/24 February/)).toBeOnTheScreen();
  });

  test('returns to it when that repeat is undone', async () => {
    const calendar = await openPage('02-08');
    const undoMutations = await moveAndRepeatDaily(calendar);
    await act(async () => calendar.commit(undoMutations));

    expect(screen.getByText(/25 February/)).toBeOnTheScreen();
  });

  test('follows it if it was a single event when the page opened', async () => {
    const calendar = await openPage('02-01', { rrule: null });
    await act(async () => calendar.edit('02-01', 'this', { rrule: 'FREQ=WEEKLY' }));
    await act(async () => calendar.move('02-01', '02-18'));

    expect(screen.getByText(/18 February/)).toBeOnTheScreen();
  });

  test('opens from a link that has its date from before a move', async () => {
    const { store } = (await renderApp()).runtime;
    const calendar = await act(async () => SeriesCalendar.create({}, store));
    await act(async () => calendar.move('02-08', '02-18'));
    await openPath(`/events/${calendar.rows[0].id}?date=2027-02-08`);

    expect(screen.getByText(/18 February/)).toBeOnTheScreen();
  });
});
