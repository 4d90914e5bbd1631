import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { usePaceLabel } from '@/hooks/goals/usePaceLabel';
import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';
import { describeTimeLeft, isGoalOverdue } from '@domain/goals/deadline';
import type { Goal } from '@domain/records/types';

import { GoalRing } from './GoalRing';

/** Fits the caption, so that rings with and without one line up. */
const PROGRESS_COLUMN_WIDTH = 72;

type ActiveGoalRowProps = { goal: Goal; title?: ReactNode };

export function ActiveGoalRow({ goal, title }: ActiveGoalRowProps) {
  const today = useToday();
  const progress = useGoalProgress(goal.id);
  const pace = usePaceLabel(goal);
  const isOverdue = isGoalOverdue(goal, today);
  const isLargeText = useIsLargeText();
  // A phrase in large text can be wider than the row, so it must be free to wrap.
  const joinPhrase = (text: string) => (isLargeText ? text : text.replaceAll(' ', '\u00A0'));

  return (
    <ListRow
      title={title ?? goal.title}
      meta={
        <Text variant="detail" tone="secondary">
          {formatShortDate(goal.deadline, today)}
          {' · '}
          <Text variant="detail" tone={isOverdue ? 'danger' : 'secondary'}>
            {joinPhrase(describeTimeLeft(goal.deadline, today))}
          </Text>
          {!isOverdue && pace && (
            <Text variant="detail" tone={pace.tone}>
              {goal.target_amount === null ? ' · ' : '\n'}
              {joinPhrase(pace.text)}
            </Text>
          )}
        </Text>
      }
      status={
        // An empty ring is not worth the line that it takes in large text.
        (progress.percent !== null || !isLargeText) && (
          <View style={isLargeText ? styles.progressRow : styles.progressColumn}>
            <GoalRing goalId={goal.id} percent={progress.percent} />
            {progress.percent !== null && (
              <Text
                variant="caption"
                tone="secondary"
                maxFontSizeMultiplier={isLargeText ? undefined : MAX_ICON_LABEL_FONT_SCALE}
                style={styles.caption}
              >
                of plan so far
              </Text>
            )}
          </View>
        )
      }
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  caption: { flexShrink: 1 },
  progressColumn: { minWidth: PROGRESS_COLUMN_WIDTH, alignItems: 'center', gap: spacing.xxs },
});
