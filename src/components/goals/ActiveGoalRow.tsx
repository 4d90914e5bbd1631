import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useGoalProgress } from '@/hooks/goals/useGoalProgress';
import { usePaceLabel } from '@/hooks/goals/usePaceLabel';
import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { describeTimeLeft, isGoalOverdue } from '@domain/goals/deadline';
import type { Goal } from '@domain/records/types';

import { GoalRing } from './GoalRing';

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

type ActiveGoalRowProps = { goal: Goal; title?: ReactNode };

export function ActiveGoalRow({ goal, title }: ActiveGoalRowProps) {
  const today = useToday();
  const progress = useGoalProgress(goal.id);
  const pace = usePaceLabel(goal.id);
  const isOverdue = isGoalOverdue(goal, today);

  return (
    <ListRow
      title={title ?? goal.title}
      meta={
        <Text variant="detail" tone="secondary">
          {formatShortDate(goal.deadline, today)}
          {' · '}
          <Text variant="detail" tone={isOverdue ? 'danger' : 'secondary'}>
            {preventLineBreaks(describeTimeLeft(goal.deadline, today))}
          </Text>
          {!isOverdue && pace && (
            <Text variant="detail" tone={pace.tone}>
              {` · ${preventLineBreaks(pace.text)}`}
            </Text>
          )}
        </Text>
      }
      suffix={<GoalRing goalId={goal.id} percent={progress.percent} />}
      onPress={() => router.push(`/goals/${goal.id}`)}
    />
  );
}
