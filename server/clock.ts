/** Returns the current time in milliseconds since the epoch, like `Date.now`. */
export type Clock = () => number;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
