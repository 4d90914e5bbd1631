import { selectMovableLogs } from '@/db/selectors/goalHistory';
import { getNow, useToday } from '@/shared/clock';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { formatShortDate } from '@/shared/format';
import { groupBy } from '@domain/collections';
import { MAX_DATE, type LocalDate } from '@domain/dates/localDate';
import type { GoalDates } from '@domain/goals/deadline';
import { listRoutineMoves, moveRoutines, type RoutineMove } from '@domain/goals/routineMoves';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import { formatCount, pluralizeNoun } from '@domain/text/text';

import { useAppStore } from '../store';

function isExtension({ log: { routine }, dates }: RoutineMove): boolean {
  return (
    dates.start_date === routine.start_date &&
    (dates.end_date ?? MAX_DATE) > (routine.end_date ?? MAX_DATE)
  );
}

function describeChange({ log: { routine }, dates }: RoutineMove, today: LocalDate): string {
  const { start_date: start, end_date: end } = dates;
  const from = start === routine.start_date ? '' : ` from ${formatShortDate(start, today)}`;
  const until = end && end !== routine.end_date ? ` until ${formatShortDate(end, today)}` : '';
  return `would run${from}${until}`;
}

function describeRoutines(moves: readonly RoutineMove[]): string {
  return moves.length === 1
    ? `“${moves[0]?.log.routine.title}”`
    : formatCount(moves.length, 'routine');
}

/** One sentence for each distinct change, because a dialog does not scroll. */
function describeMoves(moves: readonly RoutineMove[], today: LocalDate): string {
  const sentences = [...groupBy(moves, (move) => describeChange(move, today))].map(
    ([change, group]) => `${describeRoutines(group)} ${change}.`,
  );
  if (moves.some(({ gap }) => gap)) sentences.push('The days in between count as a break.');
  return sentences.join(' ');
}

/**
 * The returned function asks whether a goal's routines should follow its unsaved `dates`, if any
 * can. It resolves to the mutations to commit with the goal's own, or to null on cancel.
 */
export function useOfferRoutineMoves() {
  const store = useAppStore();
  const today = useToday();
  const { choose } = useDialog();

  return async (goalId: Id, dates: GoalDates): Promise<Mutation[] | null> => {
    const moves = listRoutineMoves(selectMovableLogs(store.getState(), goalId), dates, today);
    if (moves.length === 0) return [];

    const verb = moves.every(isExtension) ? 'Extend' : 'Move';
    const noun = pluralizeNoun(moves.length, 'routine');
    const acceptedMoves = await choose({
      title: `${verb} its ${noun} too?`,
      message: describeMoves(moves, today),
      options: [
        { value: moves, label: `${verb} ${noun}` },
        { value: [], label: 'Only the goal' },
      ],
    });
    return acceptedMoves && moveRoutines(acceptedMoves, getNow());
  };
}
