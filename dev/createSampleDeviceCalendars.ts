import type { DeviceCalendars } from '@/services/deviceCalendars/DeviceCalendars';
import type { DeviceEvent } from '@domain/calendar/deviceEvents';
import { addMinutes, resolveInstant } from '@domain/dates/instant';
import { getWeekday, listDates, type LocalDate } from '@domain/dates/localDate';

const CALENDARS = [
  { id: 'work', title: 'Work', accountName: 'work@example.com' },
  { id: 'home', title: 'Home', accountName: 'On this phone' },
];

/** An event without `time` lasts all day. */
const WEEKLY_EVENTS = [
  { calendarId: 'work', weekday: 1, title: 'Team planning', time: '09:30', location: 'Room 2' },
  { calendarId: 'home', weekday: 2, title: 'Recycling collection' },
  { calendarId: 'work', weekday: 3, title: 'Client call', time: '11:00' },
  { calendarId: 'work', weekday: 4, title: 'Design review', time: '14:00' },
  { calendarId: 'home', weekday: 6, title: 'Market', time: '11:00', isFree: true },
];

const DURATION_MINUTES = 60;

function listDayEvents(date: LocalDate): DeviceEvent[] {
  return WEEKLY_EVENTS.filter(({ weekday }) => weekday === getWeekday(date)).map(
    ({ calendarId, title, time, location = null, isFree = false }) => {
      const details = { id: title, calendarId, title, location, isFree, isRepeating: true };
      if (!time) return { ...details, isAllDay: true, dates: { start: date, end: date } };
      const start = resolveInstant(date, time);
      return { ...details, isAllDay: false, start, end: addMinutes(start, DURATION_MINUTES) };
    },
  );
}

/** A stand-in for the browser, which has no calendars. Permission is always granted. */
export function createSampleDeviceCalendars(): DeviceCalendars {
  return {
    hasPermission: () => Promise.resolve(true),
    requestPermission: () => Promise.resolve(true),
    listCalendars: () => Promise.resolve(CALENDARS),
    listEvents(calendarIds, range) {
      const events = listDates(range).flatMap(listDayEvents);
      return Promise.resolve(events.filter(({ calendarId }) => calendarIds.includes(calendarId)));
    },
  };
}
