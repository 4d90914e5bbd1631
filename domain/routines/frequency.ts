import {
  addDays,
  getEarliestDate,
  getMonthRange,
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

type FrequencySpan = DateRange & { frequency: Frequency };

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

export function getPeriodUnit({ freq_type }: Frequency): PeriodUnit {
  return freq_type === 'monthly_n' ? 'month' : 'week';
}

export function getPeriod(frequency: Frequency, date: LocalDate, weekStart: WeekStart): DateRange {
  return getPeriodUnit(frequency) === 'month' ? getMonthRange(date) : getWeekRange(date, weekStart);
}

/** The frequency in force on `date`. */
export function getFrequencyOn(routine: Routine, date: LocalDate): Frequency {
  return routine.earlier_frequencies.find(({ end_date }) => date <= end_date) ?? routine;
}

/** Splits `range` at each change of frequency. Ascending, and empty for an empty `range`. */
export function listFrequencySpans(routine: Routine, range: DateRange): FrequencySpan[] {
  const spans: FrequencySpan[] = [];
  let { start } = range;
  for (const frequency of [...routine.earlier_frequencies, { ...routine, end_date: range.end }]) {
    const end = getEarliestDate(frequency.end_date, range.end);
    if (end < start) continue;
    spans.push({ start, end, frequency });
    if (end === range.end) break;
    start = addDays(end, 1);
  }
  return spans;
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
