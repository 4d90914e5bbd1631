import { toHundredths } from '../../amounts/amounts';
import { DAYS_PER_WEEK, type LocalDate } from '../../dates/localDate';
import { MAX_UNIT_LENGTH } from '../../records/constants';
import type { Routine } from '../../records/types';
import { describeFrequency, type Frequency } from '../../routines/frequency';
import {
  countCodePoints,
  formatCount,
  formatList,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../text/text';
import { shortenText, toSingleLine, type Adaptations } from '../fitText';
import { ENTRY_VALUES, type LoopEntry, type LoopHabit } from './readLoop';

/** What a routine records for one of Loop's entries. */
export type HabitDay = {
  date: LocalDate;
  isChecked: boolean;
  isSkipped: boolean;
  amount: number | null;
  note: string | null;
};

type HabitFields = Frequency & Pick<Routine, 'title' | 'daily_amount' | 'unit'>;

const THOUSANDTHS_PER_UNIT = 1000;

/** Loop writes a month as 30 days, and older versions as 31. */
const DAYS_PER_MONTH = 30;
const PERIOD_LENGTHS = [DAYS_PER_WEEK, DAYS_PER_MONTH, DAYS_PER_MONTH + 1];

/** A half rounds down, so that keeping to "every other day" meets every week's count. */
function scaleCount({ repetitionCount, dayCount }: LoopHabit, periodLength: number): number {
  return Math.max(1, Math.ceil((repetitionCount * periodLength) / dayCount - 0.5));
}

function findNearestFrequency(habit: LoopHabit): Frequency {
  const { repetitionCount, dayCount } = habit;
  if (repetitionCount >= dayCount) return { freq_type: 'daily', freq_count: null, weekdays: null };
  if (PERIOD_LENGTHS.includes(dayCount)) {
    const freq_type = dayCount === DAYS_PER_WEEK ? 'weekly_n' : 'monthly_n';
    return { freq_type, freq_count: repetitionCount, weekdays: null };
  }
  return repetitionCount * DAYS_PER_WEEK >= dayCount
    ? { freq_type: 'weekly_n', freq_count: scaleCount(habit, DAYS_PER_WEEK), weekdays: null }
    : { freq_type: 'monthly_n', freq_count: scaleCount(habit, DAYS_PER_MONTH), weekdays: null };
}

function adaptFrequency(habit: LoopHabit, adaptations: Adaptations): Frequency {
  const { repetitionCount, dayCount } = habit;
  const frequency = findNearestFrequency(habit);
  if (repetitionCount !== dayCount && !PERIOD_LENGTHS.includes(dayCount)) {
    const repetitions = repetitionCount === 1 ? 'once' : `${repetitionCount} times`;
    const nearest = describeFrequency(frequency, 'mon').toLowerCase();
    adaptations.add(
      `It was ${repetitions} in ${formatCount(dayCount, 'day')}; the nearest here is ${nearest}.`,
    );
  }
  return frequency;
}

function roundAmount(amount: number, adaptations: Adaptations): number | null {
  const rounded = toHundredths(amount) / toHundredths(1);
  if (rounded !== amount) adaptations.add('Its amounts are rounded to two decimals.');
  return rounded > 0 ? rounded : null;
}

/** A routine's amount is a minimum for one day, whereas Loop has other kinds of target too. */
function adaptTarget({ target, dayCount }: LoopHabit, adaptations: Adaptations): number | null {
  if (!target) return null;
  if (target.amount === null) {
    adaptations.add('Its target isn’t in the file, so each day with an amount is a check-off.');
    return 1;
  }
  if (target.isMaximum) {
    adaptations.add('Its target was a limit, so a day within it is a check-off.');
    return null;
  }
  if (dayCount > 1) {
    adaptations.add(
      `Its target was a total for ${dayCount} days, so each day with an amount is a check-off.`,
    );
  }
  return roundAmount(target.amount, adaptations);
}

/** `note` is the habit's text for which a routine has no field, or none that is long enough. */
export function adaptHabit(
  habit: LoopHabit,
  adaptations: Adaptations,
): HabitFields & { note: string } {
  const { target } = habit;
  const [fullTitle, fullUnit] = [toSingleLine(habit.name), toSingleLine(target?.unit ?? '')];
  const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
  const unit = shortenText(fullUnit, MAX_UNIT_LENGTH);
  const texts = Object.entries({
    'full name': title !== fullTitle && fullTitle,
    'full unit': unit !== fullUnit && `Unit: ${fullUnit}`,
    limit: target?.isMaximum && target.amount !== null && `At most ${target.amount} ${unit}`.trim(),
    question: habit.question,
    description: habit.description,
  }).filter(([, text]) => text);
  if (texts.length > 0) {
    adaptations.add(
      `The note of its first day has its ${formatList(texts.map(([noun]) => noun))}.`,
    );
  }
  return {
    title: title || 'Untitled',
    ...adaptFrequency(habit, adaptations),
    daily_amount: adaptTarget(habit, adaptations),
    unit: unit || null,
    note: texts.map(([, text]) => text).join('\n'),
  };
}

/** Opens the note of the day `start` with `note`. No day of `days` may precede `start`. */
export function prependNote(days: readonly HabitDay[], start: LocalDate, note: string): HabitDay[] {
  const blankDay = { date: start, isChecked: false, isSkipped: false, amount: null, note: null };
  const firstDay = days[0]?.date === start ? days[0] : blankDay;
  return [
    { ...firstDay, note: [note, firstDay.note].filter(Boolean).join('\n\n') || null },
    ...days.filter((day) => day !== firstDay),
  ];
}

function isCheck(value: number, { target, dayCount }: LoopHabit): boolean {
  if (!target) return value === ENTRY_VALUES.YES_MANUAL;
  if (value <= ENTRY_VALUES.SKIP) return target.isMaximum && value === ENTRY_VALUES.NO;
  if (target.amount === null) return true;
  const amount = value / THOUSANDTHS_PER_UNIT;
  return target.isMaximum ? amount <= target.amount : dayCount > 1 || amount >= target.amount;
}

/** Null if `entry` records nothing. */
export function adaptEntry(
  { date, value, note }: LoopEntry,
  habit: LoopHabit,
  adaptations: Adaptations,
): HabitDay | null {
  const isNoteTooLong = countCodePoints(note) > MAX_TEXT_LENGTH;
  if (isNoteTooLong) {
    adaptations.add(
      `Its note of ${date} is over ${MAX_TEXT_LENGTH.toLocaleString('en')} characters, so it is left out.`,
    );
  }
  const hasAmount = value > ENTRY_VALUES.SKIP;
  const day = {
    date,
    isChecked: isCheck(value, habit),
    isSkipped: value === ENTRY_VALUES.SKIP,
    amount: hasAmount ? roundAmount(value / THOUSANDTHS_PER_UNIT, adaptations) : null,
    note: isNoteTooLong ? null : note || null,
  };
  return day.isChecked || day.isSkipped || day.amount || day.note ? day : null;
}
