import Repeat from '@lucide/icons/icons/repeat';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Share from '@lucide/icons/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { spacing } from '@/theme/tokens';
import type { CompletedGoal } from '@domain/goals/completedGoals';

import { GoalShareSheet } from './GoalShareSheet';
import type { GoalAction } from '../goals/GoalActionSheet';

type StoryActionsProps = { goal: CompletedGoal; onAction: (action: GoalAction) => void };

export function StoryActions({ goal, onAction }: StoryActionsProps) {
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <View style={styles.row}>
        {goal.status === 'achieved' && (
          <Button
            label="Share"
            icon={Share}
            size="small"
            onPress={() => setIsSharing(true)}
            style={styles.button}
          />
        )}
        <Button
          label="Go again"
          icon={Repeat}
          variant="secondary"
          size="small"
          onPress={() => onAction({ kind: 'copy', goal })}
          style={styles.button}
        />
        <Button
          label="Reopen"
          icon={RotateCcw}
          variant="secondary"
          size="small"
          onPress={() => onAction({ kind: 'reopen', goal })}
          style={styles.button}
        />
      </View>
      {isSharing && <GoalShareSheet goal={goal} onClose={() => setIsSharing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.ms },
  button: { flexGrow: 1, paddingHorizontal: spacing.ms },
});
