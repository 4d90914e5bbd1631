import * as z from 'zod/mini';

import { sumAmounts } from '../../amounts/amounts';
import { FREQUENCY_TYPES, MAX_AMOUNT, MAX_MONTHLY_COUNT, MAX_WEEKLY_COUNT } from '../constants';
import {
  baseFields,
  createIdField,
  createIntegerField,
  dateField,
  idField,
  longTextField,
  makeOptional,
  positiveAmountField,
  sortKeyField,
  timeField,
  titleField,
  unitField,
} from '../fields';

const MAX_EARLIER_FREQUENCY_COUNT = 2000;
const MAX_INCREMENT_COUNT = 1000;

const frequencyFields = {
  freq_type: z.enum(FREQUENCY_TYPES, 'Choose how often.'),
  freq_count: makeOptional(z.int('Choose a whole number.')),
  weekdays: makeOptional(z.array(createIntegerField(0, 6, 'Choose days of the week.'))),
};

type FrequencyFields = z.output<z.ZodMiniObject<typeof frequencyFields>>;

function isCountWithin(count: number | null, max: number): boolean {
  return count !== null && count >= 1 && count <= max;
}

function createFrequencyChecks<Value extends FrequencyFields>() {
  return [
    // Clears the frequency fields that `freq_type` does not use.
    z.overwrite<Value>((value) => {
      const hasCount = value.freq_type === 'weekly_n' || value.freq_type === 'monthly_n';
      return {
        ...value,
        freq_count: hasCount ? value.freq_count : null,
        weekdays: value.freq_type === 'weekdays' ? [...new Set(value.weekdays)].sort() : null,
      };
    }),
    z.refine<Value>(
      ({ freq_type, freq_count }) =>
        freq_type !== 'weekly_n' || isCountWithin(freq_count, MAX_WEEKLY_COUNT),
      { path: ['freq_count'], error: `Choose 1 to ${MAX_WEEKLY_COUNT} times a week.` },
    ),
    z.refine<Value>(
      ({ freq_type, freq_count }) =>
        freq_type !== 'monthly_n' || isCountWithin(freq_count, MAX_MONTHLY_COUNT),
      { path: ['freq_count'], error: `Choose 1 to ${MAX_MONTHLY_COUNT} times a month.` },
    ),
    z.refine<Value>(({ weekdays }) => weekdays === null || weekdays.length > 0, {
      path: ['weekdays'],
      error: 'Choose at least one day.',
    }),
  ];
}

const earlierFrequenciesField = z
  .array(z.object({ ...frequencyFields, end_date: dateField }).check(...createFrequencyChecks()))
  .check(
    z.maxLength(MAX_EARLIER_FREQUENCY_COUNT, 'This routine has too many earlier frequencies.'),
    z.refine(
      (frequencies) =>
        frequencies.every(
          ({ end_date }, index) => end_date > (frequencies[index - 1]?.end_date ?? ''),
        ),
      'Earlier frequencies must be in date order.',
    ),
  );

export const routineSchema = z
  .object({
    ...baseFields,
    goal_id: createIdField('Choose a goal.'),
    title: titleField,
    ...frequencyFields,
    /** Ascending by `end_date`, the last date on which each applied. */
    earlier_frequencies: z._default(earlierFrequenciesField, []),
    start_date: dateField,
    end_date: makeOptional(dateField),
    reminder_time: makeOptional(timeField),
    daily_amount: makeOptional(positiveAmountField),
    unit: makeOptional(unitField),
    /** The position that the user chose, or a key from `addTiebreakKeys`. */
    sort_key: makeOptional(sortKeyField),
  })
  .check(
    ...createFrequencyChecks(),
    z.refine(({ start_date, end_date }) => end_date === null || end_date >= start_date, {
      path: ['end_date'],
      error: 'The end date must be on or after the start date.',
    }),
  );

export const routineCheckSchema = z.object({ ...baseFields, routine_id: idField, date: dateField });

const incrementsField = z
  .array(z.object({ id: idField, amount: positiveAmountField }))
  .check(z.maxLength(MAX_INCREMENT_COUNT, 'This day has too many steps. Type its amount instead.'));

/** Null for an empty list. */
export function sumIncrements(increments: readonly { amount: number }[]): number | null {
  return Math.min(sumAmounts(increments.map(({ amount }) => amount)), MAX_AMOUNT) || null;
}

export const routineDaySchema = z
  .object({
    ...baseFields,
    routine_id: idField,
    date: dateField,
    /** The sum of `increments`, unless that list is empty. */
    amount: makeOptional(positiveAmountField),
    /** The parts of `amount`. They merge by id, so that the steps of two devices add up. */
    increments: z._default(incrementsField, () => []),
    note: makeOptional(longTextField),
    /** Whether the user chose this day for a session of an N-times routine. */
    planned: z._default(z.boolean(), false),
  })
  .check(
    z.overwrite((day) =>
      day.increments.length === 0 ? day : { ...day, amount: sumIncrements(day.increments) },
    ),
  );
