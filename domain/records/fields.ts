import * as z from 'zod/mini';

import { MAX_AMOUNT, MAX_REMINDER_MINUTES, MAX_UNIT_LENGTH } from './constants';
import { toInstant, type Instant } from '../dates/instant';
import { isValidDate } from '../dates/localDate';
import { isValidTime } from '../dates/localTime';
import { countCodePoints, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, sanitizeText } from '../text/text';

// The messages in this directory appear under form fields, so they are written for users.

const DATE_MESSAGE = 'Choose a date.';
const TIME_MESSAGE = 'Choose a time.';
const TITLE_MESSAGE = 'Give it a title.';
const INSTANT_MESSAGE = 'This is not a valid date and time.';

const MAX_COLOR_LENGTH = 32;
const MAX_SORT_KEY_LENGTH = 1000;

/** Accepts null or an absent value; both become null. */
export function makeOptional<Schema extends z.ZodMiniType>(schema: Schema) {
  return z._default(z.nullable(schema), null);
}

export function createIdField(message: string) {
  return z.uuid(message).check(z.toLowerCase());
}

export function createIntegerField(min: number, max: number, message: string) {
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

function limitLength(maxLength: number) {
  return z.refine<string>(
    (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
    `Keep it to ${maxLength.toLocaleString('en')} characters or fewer.`,
  );
}

export function createTextField(maxLength: number) {
  return z.string('This must be text.').check(z.overwrite(sanitizeText), limitLength(maxLength));
}

export function createTrimmedField(maxLength: number) {
  return z.pipe(z.string('This must be text.').check(z.trim()), createTextField(maxLength));
}

/** Skips the costly round trip through `Date` for a value that is in the `Instant` format. */
function normalizeInstant(isoString: string): Instant {
  return /\.\d{3}Z$/.test(isoString) ? isoString : toInstant(Date.parse(isoString));
}

export const idField = createIdField('This is not a valid id.');

export const dateField = z.string(DATE_MESSAGE).check(z.refine(isValidDate, DATE_MESSAGE));

export const timeField = z.string(TIME_MESSAGE).check(z.refine(isValidTime, TIME_MESSAGE));

/** Accepts any ISO 8601 offset and normalizes to UTC with millisecond precision. */
export const instantField = z.pipe(
  z.iso.datetime({ offset: true, error: INSTANT_MESSAGE }),
  z.string().check(
    z.overwrite(normalizeInstant),
    z.refine((value) => isValidDate(value.slice(0, 10)), INSTANT_MESSAGE),
  ),
);

export const titleField = z
  .string(TITLE_MESSAGE)
  .check(
    z.overwrite(sanitizeText),
    z.trim(),
    z.minLength(1, TITLE_MESSAGE),
    limitLength(MAX_TITLE_LENGTH),
  );

export const longTextField = createTextField(MAX_TEXT_LENGTH);

/** One of `VISION_COLORS`. Any other value is stored as it is and drawn as gold. */
export const colorField = createTextField(MAX_COLOR_LENGTH);

/** A fractional index that holds a manual order. */
export const sortKeyField = createTextField(MAX_SORT_KEY_LENGTH);

export const unitField = createTrimmedField(MAX_UNIT_LENGTH);

export const amountField = z.number('Enter a number.').check(
  z.refine((amount) => Math.abs(amount) <= MAX_AMOUNT, 'That number is too large.'),
  z.refine((amount) => Number(amount.toFixed(2)) === amount, 'Use at most two decimals.'),
);

export const positiveAmountField = amountField.check(z.positive('Enter a number above zero.'));

export const reminderMinutesField = createIntegerField(
  0,
  MAX_REMINDER_MINUTES,
  'Choose a reminder up to four weeks before.',
);

/** The fields that every row has. */
export const baseFields = { id: idField, created_at: instantField, updated_at: instantField };
