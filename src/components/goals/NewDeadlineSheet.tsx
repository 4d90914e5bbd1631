import { useOfferRoutineMoves } from '@/hooks/goals/useOfferRoutineMoves';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { formatShortDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { updateRow } from '@domain/records/mutations';
import type { Goal } from '@domain/records/types';

import { listDeadlineShortcuts } from './deadlineShortcuts';

type NewDeadlineSheetProps = { goal: Goal; onClose: () => void };

/** `goal` must be overdue, so that every date from today on follows its start. */
export function NewDeadlineSheet({ goal, onClose }: NewDeadlineSheetProps) {
  const today = useToday();
  const commit = useCommit();
  const offerRoutineMoves = useOfferRoutineMoves();

  async function moveDeadline(deadline: LocalDate) {
    const routineMutations = await offerRoutineMoves(goal.id, { ...goal, deadline });
    if (routineMutations === null) return;
    commit([updateRow('goals', goal.id, { deadline }), ...routineMutations], {
      undoMessage: `Deadline moved to ${formatShortDate(deadline, today)}`,
    });
  }

  return (
    <DateSheet
      title="New deadline"
      value={null}
      minDate={today}
      shortcuts={listDeadlineShortcuts(today)}
      onSelect={moveDeadline}
      onClose={onClose}
    />
  );
}
