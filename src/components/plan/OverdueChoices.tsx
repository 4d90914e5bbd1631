import { StyleSheet } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { spacing } from '@/theme/tokens';
import type { Goal } from '@domain/records/types';

import type { GoalAction } from '../goals/GoalActionSheet';

const CHOICES = [
  { kind: 'achieve', label: 'Achieved' },
  { kind: 'reschedule', label: 'New deadline' },
  { kind: 'abandon', label: 'Abandon' },
] as const;

type OverdueChoicesProps = { goal: Goal; onAction: (action: GoalAction) => void };

export function OverdueChoices({ goal, onAction }: OverdueChoicesProps) {
  return (
    <ChipRow layout="wrap" role="group" aria-label={`${goal.title} is overdue`} style={styles.row}>
      {CHOICES.map(({ kind, label }) => (
        <Chip key={kind} label={label} onPress={() => onAction({ kind, goal })} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
