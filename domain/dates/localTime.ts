/** A floating time of day, `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

export const START_OF_DAY: LocalTime = '00:00';
export const END_OF_DAY: LocalTime = '23:59';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

export function isValidTime(value: string): boolean {
  return TIME_PATTERN.test(value);
}

export function buildTime(hour: number, minute: number): LocalTime {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

/** Clamps `minuteOfDay` to 00:00–23:59. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const clamped = Math.min(Math.max(minuteOfDay, 0), MINUTES_PER_DAY - 1);
  return buildTime(Math.floor(clamped / MINUTES_PER_HOUR), clamped % MINUTES_PER_HOUR);
}
