import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import { useState } from 'react';

import { selectGoalOccurrences } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { formatNumber } from '@/shared/format';
import type { Goal } from '@domain/records/types';

import { EventRow } from './EventRow';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 20;

type GoalEventsProps = { goal: Goal };

/** What is coming, then the past. A goal without events has no section. */
export function GoalEvents({ goal }: GoalEventsProps) {
  const today = useToday();
  const occurrences = useAppSelector((state) => selectGoalOccurrences(state, goal.id, today));
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (occurrences.length === 0) return null;

  const hiddenCount = occurrences.length - rowCount;
  const addAction = {
    label: 'Add',
    'aria-label': 'Add event',
    icon: Plus,
    onPress: () => router.push(`/events/new?goalId=${goal.id}`),
  };
  return (
    <Section title="Events" action={goal.status === 'active' ? addAction : undefined}>
      <Card variant="list">
        {occurrences.slice(0, rowCount).map((occurrence) => (
          <EventRow key={occurrence.key} occurrence={occurrence} contextGoalId={goal.id} />
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={`${formatNumber(hiddenCount)} more`}
            size="small"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        )}
      </Card>
    </Section>
  );
}
