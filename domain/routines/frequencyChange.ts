import { getFrequencyOn, isSameFrequency, type Frequency } from './frequency';
import { getLifetimeLog, type RoutineLog } from './routineLog';
import { getRoutineState } from './routineState';
import { addDays, type LocalDate } from '../dates/localDate';
import { updateRow, type Mutation } from '../records/mutations';
import type { Routine } from '../records/types';

/** `fromNow` applies a frequency from today on. `history` applies it from the routine's start. */
type FrequencyScope = 'fromNow' | 'history';

/**
 * Whether saving `patch` must ask for a `FrequencyScope`. It matters only for a routine that has
 * both a history to keep and days ahead of it.
 */
export function needsFrequencyScope(
  log: RoutineLog,
  patch: Partial<Routine>,
  today: LocalDate,
): boolean {
  const { routine, goal } = log;
  const { checkDates } = getLifetimeLog(log);
  const edited = { ...routine, ...patch };
  return (
    !isSameFrequency(routine, edited) &&
    (checkDates.length > 0 || routine.earlier_frequencies.length > 0) &&
    routine.start_date < today &&
    getRoutineState(edited, goal, today) !== 'ended'
  );
}

/** The frequencies up to yesterday, so that a second change on one day replaces the first. */
function listEarlierFrequencies(routine: Routine, next: Frequency, today: LocalDate) {
  const yesterday = addDays(today, -1);
  const { freq_type, freq_count, weekdays } = getFrequencyOn(routine, yesterday);
  const previous = { freq_type, freq_count, weekdays, end_date: yesterday };
  const older = routine.earlier_frequencies.filter(({ end_date }) => end_date < yesterday);
  const isChange = routine.start_date < today && !isSameFrequency(previous, next);
  return isChange ? [...older, previous] : older;
}

/** `patch` holds all three fields of the new `Frequency`, and any other edits of the same save. */
export function changeFrequency(
  routine: Routine,
  patch: Partial<Routine>,
  scope: FrequencyScope,
  today: LocalDate,
): Mutation[] {
  const earlier_frequencies =
    scope === 'fromNow' ? listEarlierFrequencies(routine, { ...routine, ...patch }, today) : [];
  return [updateRow('routines', routine.id, { ...patch, earlier_frequencies })];
}
