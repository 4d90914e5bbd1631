import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  getMonthRange,
  getWeekday,
  getWeekRange,
  listWeekdays,
  type DateRange,
  type LocalDate,
  type Weekday,
  type WeekStart,
} from '../dates/localDate';
import { MAX_MONTHLY_COUNT, MAX_WEEKLY_COUNT, type FrequencyType } from '../records/constants';
import type { Routine } from '../records/types';

export type Frequency = Pick<Routine, 'freq_type' | 'freq_count' | 'weekdays'>;

/** The span that a count such as 2/3 covers. */
export type PeriodUnit = 'week' | 'month';

const DEFAULT_COUNT = 3;

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Keyed by the set's weekdays in ascending order. */
const WEEKDAY_SET_NAMES: Record<string, string> = {
  '0123456': 'Every day',
  '12345': 'Monday to Friday',
  '06': 'Weekends',
};

const REPETITION_NAMES: Record<number, string> = { 1: 'Once', 2: 'Twice' };

/** A quota asks for a number of checks in each period, on any days. */
export function isQuota({ freq_type }: Frequency): boolean {
  return freq_type === 'weekly_n' || freq_type === 'monthly_n';
}

/** True only for a weekday that a `weekdays` routine leaves out. */
export function isDayOff({ weekdays }: Frequency, date: LocalDate): boolean {
  return weekdays !== null && !weekdays.includes(getWeekday(date));
}

export function getPeriodUnit({ freq_type }: Frequency): PeriodUnit {
  return freq_type === 'monthly_n' ? 'month' : 'week';
}

export function getPeriod(frequency: Frequency, date: LocalDate, weekStart: WeekStart): DateRange {
  return getPeriodUnit(frequency) === 'month' ? getMonthRange(date) : getWeekRange(date, weekStart);
}

/** The number of checks that the whole period containing `date` asks for. */
export function getPeriodTarget(frequency: Frequency, date: LocalDate): number {
  switch (frequency.freq_type) {
    case 'daily':
      return DAYS_PER_WEEK;
    case 'weekdays':
      return frequency.weekdays?.length ?? 0;
    case 'weekly_n':
      return frequency.freq_count ?? 0;
    case 'monthly_n':
      return Math.min(frequency.freq_count ?? 0, countDaysInMonth(date));
  }
}

export function isSameFrequency(left: Frequency, right: Frequency): boolean {
  return (
    left.freq_type === right.freq_type &&
    left.freq_count === right.freq_count &&
    left.weekdays?.join() === right.weekdays?.join()
  );
}

function describeWeekdays(weekdays: readonly Weekday[], weekStart: WeekStart): string {
  return (
    WEEKDAY_SET_NAMES[weekdays.join('')] ??
    listWeekdays(weekStart)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => WEEKDAY_NAMES[weekday])
      .join(', ')
  );
}

/** "Every day", "3 times a week", "Mon, Wed, Fri" or "Twice a month". */
export function describeFrequency(frequency: Frequency, weekStart: WeekStart): string {
  const { freq_count: count, weekdays } = frequency;
  if (weekdays !== null) return describeWeekdays(weekdays, weekStart);
  if (count === null) return 'Every day';
  return `${REPETITION_NAMES[count] ?? `${count} times`} a ${getPeriodUnit(frequency)}`;
}

/** Switches `frequency` to `type`, keeping the count and weekdays where they remain valid. */
export function changeFrequencyType(frequency: Frequency, type: FrequencyType): Frequency {
  return {
    freq_type: type,
    freq_count: Math.min(frequency.freq_count ?? DEFAULT_COUNT, getMaxCount(type)),
    weekdays: frequency.weekdays ?? [],
  };
}

export function getMaxCount(type: FrequencyType): number {
  return type === 'weekly_n' ? MAX_WEEKLY_COUNT : MAX_MONTHLY_COUNT;
}
