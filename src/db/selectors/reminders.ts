import type { DateRange } from '@domain/dates/localDate';
import type { ReminderSources } from '@domain/reminders/candidates';

import type { RootState } from '../store';
import { selectOccurrences } from './events';
import { selectLogsInRange } from './routines';
import { selectUser } from './rows';
import { selectLastRounds, selectOpenTodos } from './todos';
import { selectReviewedVisionCount } from './visionReviews';
import { selectActiveVisions } from './visions';

/** Undefined while the device has no account, or one that may have been deleted. */
export function selectReminderSources(
  state: RootState,
  range: DateRange,
): Omit<ReminderSources, 'formatTime'> | undefined {
  const user = selectUser(state);
  if (!user || state.sync.account?.isUnknownToServer) return undefined;

  const visionCount = selectActiveVisions(state).length;
  return {
    user,
    occurrences: selectOccurrences(state, range),
    openTodos: selectOpenTodos(state),
    lastRounds: selectLastRounds(state),
    routineLogs: selectLogsInRange(state, range),
    isReviewComplete: (date) =>
      visionCount > 0 && selectReviewedVisionCount(state, date) === visionCount,
  };
}
