import * as z from 'zod/mini';

import { parseRule } from '../../recurrence/rule';

const MAX_RRULE_LENGTH = 500;
const RRULE_MESSAGE = 'This repeat rule is not supported.';

/** The value of an RFC 5545 RRULE property, such as `FREQ=WEEKLY;BYDAY=TU,TH`. */
export const rruleField = z.string(RRULE_MESSAGE).check(
  z.maxLength(MAX_RRULE_LENGTH, RRULE_MESSAGE),
  z.refine((rrule) => parseRule(rrule) !== null, RRULE_MESSAGE),
);
