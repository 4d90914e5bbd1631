import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { suggestDeadline } from '@domain/goals/deadline';
import type { Goal } from '@domain/records/types';

import { listDeadlineShortcuts } from './deadlineShortcuts';
import { ReopenPreview } from './ReopenPreview';

type ReopenGoalSheetProps = { goal: Goal; onClose: () => void };

export function ReopenGoalSheet({ goal, onClose }: ReopenGoalSheetProps) {
  const today = useToday();
  const form = useGoalForm(goal, { status: 'active', deadline: suggestDeadline(goal, today) });

  return (
    <FormSheet title="Reopen goal" form={form} saveLabel="Reopen goal" onClose={onClose}>
      <Text variant="rowTitle">{goal.title}</Text>
      <ReopenPreview goal={goal} />
      {goal.deadline < today && (
        <DateField
          label="New deadline"
          hint={`The old one passed on ${formatShortDate(goal.deadline, today)}.`}
          shortcuts={[
            ...listDeadlineShortcuts(today),
            { label: 'Keep the old one', value: goal.deadline },
          ]}
          minDate={goal.start_date}
          {...form.getFieldProps('deadline')}
        />
      )}
    </FormSheet>
  );
}
