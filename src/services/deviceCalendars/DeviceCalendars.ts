import type { DeviceCalendar, DeviceEvent } from '@domain/calendar/deviceEvents';
import type { DateRange } from '@domain/dates/localDate';

/** Read-only access to the device's calendars. The list functions reject without permission. */
export type DeviceCalendars = {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has refused it for good. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Every event that overlaps `range`. The result may include duplicates and adjacent events. */
  listEvents(calendarIds: readonly string[], range: DateRange): Promise<DeviceEvent[]>;
};
