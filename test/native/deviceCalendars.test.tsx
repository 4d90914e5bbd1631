import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { createDeviceCalendars } from '@/services/deviceCalendars/createDeviceCalendars';
import { putRow } from '@domain/records/mutations';

import { openPath, pressButton, pressRole } from './support/actions';
import { advanceTime, suspendAppUntil, testOnAndroid } from './support/phone';
import { renderApp } from './support/renderApp';
import { buildEvent } from '../support/rows';
import { setTimeZone } from '../support/timeZone';

jest.mock('expo-calendar', () => ({
  Availability: { FREE: 'free' },
  EntityTypes: { EVENT: 'event' },
  EventStatus: { CANCELED: 'canceled' },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };

let phone;

/** `start` and `end` are local unless they end in "Z". */
function buildNativeEvent(title, start, end, fields = {}) {
  const dates = { startDate: new Date(start).toISOString(), endDate: new Date(end).toISOString() };
  return { id: title, calendarId: 'work', title, location: null, ...dates, ...fields };
}

/** 1 and 2 January. Android counts in UTC to an exclusive end, and iOS locally to the last second. */
function buildAllDayEvent() {
  const [start, end] = Platform.select({
    android: ['2027-01-01T00:00Z', '2027-01-03T00:00Z'],
    ios: ['2027-01-01T00:00', '2027-01-02T23:59:59'],
  });
  return buildNativeEvent('Holiday', start, end, { allDay: true });
}

function answerPermissionPrompt() {
  phone.promptCount += 1;
  phone.isGranted = phone.willGrant;
  return phone.isGranted;
}

beforeEach(() => {
  phone = {
    isGranted: false,
    willGrant: true,
    promptCount: 0,
    events: [
      buildNativeEvent('Design review', '2027-01-07T14:00', '2027-01-07T15:00'),
      buildNativeEvent('Market', '2027-01-07T11:00', '2027-01-07T12:00', { calendarId: 'home' }),
    ],
  };
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => phone.isGranted);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async () => (answerPermissionPrompt() ? 'granted' : 'denied'));
  Calendar.getCalendarPermissions.mockImplementation(async () => ({ granted: phone.isGranted }));
  Calendar.requestCalendarPermissions.mockImplementation(async () => ({
    granted: answerPermissionPrompt(),
  }));
  Calendar.getCalendars.mockResolvedValue([
    { id: 'work', title: 'Work', source: { name: 'Office' } },
    { id: 'home', title: 'Home', source: { name: 'Phone' } },
  ]);
  Calendar.listEvents.mockImplementation(async (ids, start, end) =>
    phone.events.filter(
      ({ calendarId, startDate, endDate }) =>
        (ids.length === 0 || ids.includes(calendarId)) &&
        new Date(startDate) < end &&
        new Date(endDate) > start,
    ),
  );
});

describe('the adapter', () => {
  const service = createDeviceCalendars();

  test.each(['Pacific/Auckland', 'Europe/London', 'America/Los_Angeles'])(
    'keeps the dates of an all-day event in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      phone.events = [buildAllDayEvent()];
      expect(await service.listEvents(['work'], JANUARY)).toMatchObject([
        { dates: { start: '2027-01-01', end: '2027-01-02' } },
      ]);
    },
  );

  test('omits a cancelled event', async () => {
    phone.events[0].status = Platform.select({ android: 'canceled', ios: 'cancelled' });
    expect(await service.listEvents(['work'], JANUARY)).toEqual([]);
  });

  describe.each(['ar-EG', 'fa-IR', 'mr-IN', 'bn-BD', 'my-MM'])('in the locale %s', (locale) => {
    const localizeDigits = (text) =>
      text.replace(/\d/g, (digit) => Number(digit).toLocaleString(locale));

    testOnAndroid('reads dates in its digits', async () => {
      const [start, end] = ['2027-01-06T14:35:00.000Z', '2027-01-08T19:00:00.000Z'];
      const dates = { startDate: localizeDigits(start), endDate: localizeDigits(end) };
      Calendar.listEvents.mockResolvedValue([{ ...phone.events[0], ...dates }]);
      expect(await service.listEvents(['work'], JANUARY)).toMatchObject([{ start, end }]);
    });
  });

  test.each([
    ['free', true],
    ['busy', false],
    ['tentative', false],
    ['notSupported', false],
  ])('maps the availability "%s" to isFree %s', async (availability, isFree) => {
    phone.events[0].availability = availability;
    expect(await service.listEvents(['work'], JANUARY)).toMatchObject([{ isFree }]);
  });

  test('lists nothing for an empty choice of calendars', async () => {
    expect(await service.listEvents([], JANUARY)).toEqual([]);
  });

  testOnAndroid('requests READ_CALENDAR alone', async () => {
    await service.requestPermission();
    expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.READ_CALENDAR');
    expect(Calendar.requestCalendarPermissions).not.toHaveBeenCalled();
  });
});

describe('the app', () => {
  const renderWithService = () =>
    renderApp({ services: { deviceCalendars: createDeviceCalendars() } });
  const queryWorkEvent = () => screen.queryByText('Work · from this phone’s calendar');

  async function toggleFeature() {
    await openPath('/phone-calendars');
    await pressRole('switch', 'Show phone calendars');
  }

  async function renderWithWorkCalendar() {
    const app = await renderWithService();
    await toggleFeature();
    await pressRole('switch', 'Work');
    await pressButton('Back');
    return app;
  }

  test('asks for no permission before the feature is switched on', async () => {
    await renderWithService();
    await openPath('/settings');
    await pressButton(/^Phone calendars/);

    expect(screen.getByRole('switch', { name: 'Show phone calendars' })).not.toBeChecked();
    expect(phone.promptCount).toBe(0);
  });

  test('shows only the chosen calendar in the schedule and summary of Today', async () => {
    await renderWithWorkCalendar();

    expect(queryWorkEvent()).toBeOnTheScreen();
    expect(screen.getByLabelText('Next event: Design review, 14:00')).toBeOnTheScreen();
    expect(screen.queryByText('Market')).not.toBeOnTheScreen();
  });

  test('stores the choice and none of the events', async () => {
    const app = await renderWithWorkCalendar();
    await app.restart();

    expect(queryWorkEvent()).toBeOnTheScreen();
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('Design review');
  });

  test('reads a distant month when the calendar shows it', async () => {
    phone.events = [buildNativeEvent('Audit', '2030-06-03T09:00', '2030-06-03T10:00')];
    await renderWithWorkCalendar();
    await openPath('/calendar?date=2030-06-03');

    expect(await screen.findByText('Audit')).toBeOnTheScreen();
  });

  test('reads a month when a date picker shows it', async () => {
    phone.events = [buildNativeEvent('Audit', '2027-06-03T09:00', '2027-06-03T10:00')];
    await renderWithWorkCalendar();
    await openPath('/todos/new?date=2027-06-10');
    await pressButton(/^Due date/);

    expect(await screen.findByLabelText('3 June 2027, 1 event')).toBeOnTheScreen();
  });

  test('warns of an overlap only with events that are not marked free', async () => {
    const fields = { availability: 'free' };
    phone.events.push(
      buildNativeEvent('Open hours', '2027-01-07T13:00', '2027-01-07T16:00', fields),
    );
    await renderWithWorkCalendar();
    await openPath('/events/new?date=2027-01-07&start=14:00&end=15:00');

    expect(screen.getByText(/^This overlaps “Design review” \(.*\)\.$/)).toBeOnTheScreen();
  });

  test('counts an overlap once if both events pass midnight', async () => {
    phone.events.push(buildNativeEvent('Flight', '2027-01-07T23:00', '2027-01-08T01:00'));
    const times = { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' };
    const nightShift = buildEvent({ date: '2027-01-07', ...times });
    const app = await renderWithWorkCalendar();
    await app.commit([putRow('events', nightShift)]);
    await openPath(`/events/${nightShift.id}`);

    expect(screen.getByText(/^This overlaps “Flight” \(.*\)\.$/)).toBeOnTheScreen();
  });

  test.each([
    ['deleted on the phone', { events: [] }],
    ['no longer permitted', { isGranted: false }],
  ])('on returning, removes an event that is %s', async (_cause, changes) => {
    await renderWithWorkCalendar();
    Object.assign(phone, changes);
    await suspendAppUntil('2027-01-07T09:30');

    expect(queryWorkEvent()).not.toBeOnTheScreen();
  });

  test('removes the events when the feature is switched off', async () => {
    await renderWithWorkCalendar();
    await toggleFeature();
    await pressButton('Back');

    expect(screen.getByText('Plan an event')).toBeOnTheScreen();
  });

  test('explains a refusal, and recovers once permission is granted', async () => {
    phone.willGrant = false;
    await renderWithService();
    await toggleFeature();
    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

    phone.isGranted = true;
    await suspendAppUntil('2027-01-07T09:30');
    await advanceTime(1);
    expect(await screen.findByRole('switch', { name: 'Work' })).toBeOnTheScreen();
  });
});
