/** For runtimes whose `Date` keeps the time zone in which they started, as Hermes does. */
export type TimeZoneMonitor = { hasChanged(): boolean };
