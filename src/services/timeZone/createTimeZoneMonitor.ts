import { getCalendars } from 'expo-localization';

import type { TimeZoneMonitor } from './TimeZoneMonitor';

/** Call it at startup. A background task can start the runtime days before a screen mounts. */
export function createTimeZoneMonitor(): TimeZoneMonitor {
  const initialTimeZone = getCalendars()[0].timeZone;
  return { hasChanged: () => getCalendars()[0].timeZone !== initialTimeZone };
}
