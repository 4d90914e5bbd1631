import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAmountProgress, useHasRoutines, useTodoProgress } from '@/hooks/goals/useGoalProgress';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { spacing } from '@/theme/tokens';
import { isGoalOverdue } from '@domain/goals/deadline';
import { describeTodoProgress } from '@domain/progress/todoProgress';
import type { Goal } from '@domain/records/types';

import { describeAmountProgress } from '../goals/amounts/amountLabels';
import type { GoalAction } from '../goals/GoalActionSheet';

/** Chips wrap under the bar before it gets narrower than this. */
const MIN_BAR_WIDTH = 150;

type GoalMeasureProps = { goal: Goal; onAction: (action: GoalAction) => void };

/** The goal's amount, or else the to-do count of a goal without routines, or else nothing. */
export function GoalMeasure({ goal, onAction }: GoalMeasureProps) {
  const today = useToday();
  const progress = useAmountProgress(goal);
  const hasRoutines = useHasRoutines(goal.id);
  if (!progress) return hasRoutines ? null : <TodoMeasure goal={goal} />;

  // An overdue goal offers the same action among its own choices.
  const offersAchieving = progress.remainingAmount === 0 && !isGoalOverdue(goal, today);
  return (
    <MeasureBar
      goal={goal}
      text={describeAmountProgress(goal, progress)}
      share={progress.percent / 100}
    >
      <Chip
        label="Log"
        aria-label={`Log progress: ${goal.title}`}
        icon={Plus}
        onPress={() => onAction({ kind: 'log', goal })}
      />
      {offersAchieving && (
        <Chip
          label="Mark as achieved"
          aria-label={`Mark as achieved: ${goal.title}`}
          icon={Check}
          onPress={() => onAction({ kind: 'achieve', goal })}
        />
      )}
    </MeasureBar>
  );
}

function TodoMeasure({ goal }: { goal: Goal }) {
  const progress = useTodoProgress(goal.id);
  if (!progress) return null;
  const share = progress.doneCount / progress.totalCount;
  return <MeasureBar goal={goal} text={describeTodoProgress(progress)} share={share} />;
}

type MeasureBarProps = { goal: Goal; text: string; share: number; children?: ReactNode };

function MeasureBar({ goal, text, share, children }: MeasureBarProps) {
  const color = useGoalColor(goal.id);
  const columnStyle = useColumnStyle(MIN_BAR_WIDTH);
  return (
    <View style={styles.row}>
      <View style={[columnStyle, styles.bar]}>
        <Text variant="label">{text}</Text>
        <ProgressBar label={goal.title} progress={share} color={color} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  bar: { gap: spacing.xs, paddingBottom: spacing.sm },
});
