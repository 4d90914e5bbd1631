import ListFilter from '@lucide/icons/icons/list-filter';
import { useState } from 'react';

import { GoalPickerSheet } from '@/components/todos/sheets/GoalPickerSheet';
import { selectGoals } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { IconButton } from '@/shared/components/IconButton';
import type { Id } from '@domain/records/ids';

type GoalFilterButtonProps = { goalId: Id | null; onChange: (goalId: Id | null) => void };

/** Offers the active goals. The routines of a completed goal are reached from its page or by search. */
export function GoalFilterButton({ goalId, onChange }: GoalFilterButtonProps) {
  const goals = useAppSelector(selectGoals);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={ListFilter}
        label="Filter by goal"
        variant={goalId === null ? 'outlined' : 'primary'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GoalPickerSheet
          title="Filter by goal"
          goals={goals.filter((goal) => goal.status === 'active' || goal.id === goalId)}
          nullLabel="All goals"
          value={goalId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
