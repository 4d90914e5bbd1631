import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Dialog from 'react-native-dialog';

import { MAX_BAR_FONT_SCALE, MAX_GRID_FONT_SCALE } from '@/theme/typography';
import { addDays } from '@domain/dates/localDate';

import { pressButton } from './support/actions';
import { setAirplaneMode } from './support/phone';
import { renderApp, TODAY } from './support/renderApp';
import { buildEvent, buildTodo } from '../support/rows';

const getMaxFontScale = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

test('a list grows in full, and the bar above it only up to its limit', async () => {
  const todo = buildTodo({ title: 'Call Sam', due_date: TODAY });
  await renderApp({ rows: { todos: [todo] }, path: '/todos' });

  expect(getMaxFontScale('Call Sam')).toBeUndefined();
  expect(getMaxFontScale('Upcoming')).toBe(MAX_BAR_FONT_SCALE);
});

test('the quick add input grows only up to the limit for bars', async () => {
  await renderApp({ path: '/todos' });

  expect(screen.getByLabelText('New to-do')).toHaveProp(
    'maxFontSizeMultiplier',
    MAX_BAR_FONT_SCALE,
  );
});

test('a sheet that a bar opens grows in full', async () => {
  await renderApp({ path: '/todos' });
  await pressButton(/^Priority/);

  expect(getMaxFontScale('Medium')).toBeUndefined();
});

test('the offline banner grows only up to the limit for bars', async () => {
  await renderApp();
  await setAirplaneMode(true);

  expect(getMaxFontScale(/^You’re offline/)).toBe(MAX_BAR_FONT_SCALE);
});

test('an event has its times on one line under its title', async () => {
  const event = buildEvent({ date: TODAY, start_time: '20:00', end_time: '21:30' });
  await renderApp({ rows: { events: [event] }, path: '/events' });

  expect(screen.getByText('20:00 – 21:30')).toBeOnTheScreen();
});

test('the calendar opens the agenda from a button without a visible label', async () => {
  await renderApp({ path: '/calendar' });
  expect(screen.queryByText('Agenda')).not.toBeOnTheScreen();
  await pressButton('Agenda');

  expect(screen).toHavePathname('/agenda');
});

test('a title in the Full calendar grows up to the limit for grids', async () => {
  const event = buildEvent({ title: 'Choir', date: addDays(TODAY, 1) });
  await renderApp({ rows: { events: [event] }, path: '/calendar?view=full' });

  expect(screen.getByText('Choir')).not.toHaveProp('allowFontScaling', false);
  expect(getMaxFontScale('Choir')).toBe(MAX_GRID_FONT_SCALE);
});

test('the filters above the routines grow only up to the limit for bars', async () => {
  await renderApp({ path: '/routines' });

  expect(getMaxFontScale('Scheduled')).toBe(MAX_BAR_FONT_SCALE);
});

test('the title of a pushed screen starts beside the Back button', async () => {
  await renderApp({ path: '/change-password' });

  expect(screen.getByRole('heading', { name: 'Change password' })).not.toHaveStyle({
    textAlign: 'center',
  });
});

test('a dialog stacks its buttons', async () => {
  await renderApp({ path: '/settings' });
  await pressButton('Delete account');

  expect(screen.UNSAFE_getByType(Dialog.Container).props.verticalButtons).toBe(true);
});
