import {
  Availability,
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import { getCoveredDates, type DeviceEvent } from '@domain/calendar/deviceEvents';
import { resolveInstant, toLocalDate, type Instant } from '@domain/dates/instant';
import { addDays, addMonths, type DateRange, type LocalDate } from '@domain/dates/localDate';
import { END_OF_DAY, START_OF_DAY } from '@domain/dates/localTime';
import { toAsciiDigits } from '@domain/text/text';

import type { DeviceCalendars } from './DeviceCalendars';

/** EventKit truncates a query to four years. */
const MAX_QUERY_MONTHS = 36;

/** expo-calendar's iOS module returns "cancelled", which its `EventStatus` lacks. */
const CANCELLED_STATUSES: readonly string[] = [EventStatus.CANCELED, 'cancelled'];

function splitQueryRange({ start, end }: DateRange): DateRange[] {
  const limit = addMonths(start, MAX_QUERY_MONTHS);
  if (end <= limit) return [{ start, end }];
  return [{ start, end: limit }, ...splitQueryRange({ start: limit, end })];
}

/** Android stores an all-day event from midnight UTC, and iOS from local midnight. */
function toAllDayDate(instant: Instant): LocalDate {
  return Platform.OS === 'android' ? instant.slice(0, 10) : toLocalDate(instant);
}

/** Queries a day more at each end, because a UTC date can lie outside the same local date. */
function queryEvents(calendarIds: readonly string[], { start, end }: DateRange) {
  return listEvents(
    [...calendarIds],
    new Date(resolveInstant(addDays(start, -1), START_OF_DAY)),
    new Date(resolveInstant(addDays(end, 1), END_OF_DAY)),
  );
}

/** On Android, expo-calendar formats a date in the digits of the device's locale. */
function parseEventDate(date: string | Date): Instant {
  return new Date(typeof date === 'string' ? toAsciiDigits(date) : date).toISOString();
}

function toDeviceEvent(event: ExpoCalendarEvent): DeviceEvent {
  const { id, calendarId, title, location } = event;
  const isFree = event.availability === Availability.FREE;
  const isRepeating = Boolean(event.recurrenceRule);
  const details = { id, calendarId, title, location, isFree, isRepeating };
  const start = parseEventDate(event.startDate);
  const end = parseEventDate(event.endDate);
  return event.allDay
    ? { ...details, isAllDay: true, dates: getCoveredDates(start, end, toAllDayDate) }
    : { ...details, isAllDay: false, start, end };
}

/**
 * On Android, expo-calendar's permission functions include WRITE_CALENDAR, so React Native's are
 * used instead. iOS has no read-only permission.
 */
export function createDeviceCalendars(): DeviceCalendars {
  return {
    async hasPermission() {
      if (Platform.OS !== 'android') return (await getCalendarPermissions()).granted;
      return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.READ_CALENDAR);
    },

    async requestPermission() {
      if (Platform.OS !== 'android') return (await requestCalendarPermissions()).granted;
      const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.READ_CALENDAR);
      return result === PermissionsAndroid.RESULTS.GRANTED;
    },

    async listCalendars() {
      // Android returns no events for a calendar that is hidden in the system's calendar app.
      return (await getCalendars(EntityTypes.EVENT))
        .filter(({ isVisible }) => isVisible !== false)
        .map(({ id, title, source }) => ({ id, title, accountName: source.name }));
    },

    async listEvents(calendarIds, range) {
      // Android reads an empty list as every calendar.
      if (calendarIds.length === 0) return [];
      const results = await Promise.all(
        splitQueryRange(range).map((part) => queryEvents(calendarIds, part)),
      );
      return results
        .flat()
        .filter(({ status }) => !CANCELLED_STATUSES.includes(status))
        .map(toDeviceEvent);
    },
  };
}
