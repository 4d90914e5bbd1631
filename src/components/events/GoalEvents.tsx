import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';

import { selectGoalOccurrences } from '@/db/selectors/events';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { ExpandableCard } from '@/shared/components/ExpandableCard';
import { Section } from '@/shared/components/Section';
import type { Goal } from '@domain/records/types';

import { EventRow } from './EventRow';

const INITIAL_ROW_COUNT = 5;

type GoalEventsProps = { goal: Goal };

/** What is coming, then the past. A goal without events has no section. */
export function GoalEvents({ goal }: GoalEventsProps) {
  const today = useToday();
  const occurrences = useAppSelector((state) => selectGoalOccurrences(state, goal.id, today));
  if (occurrences.length === 0) return null;

  const addAction = {
    label: 'Add',
    'aria-label': 'Add event',
    icon: Plus,
    onPress: () => router.push(`/events/new?goalId=${goal.id}`),
  };
  return (
    <Section title="Events" action={goal.status === 'active' ? addAction : undefined}>
      <ExpandableCard
        items={occurrences}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(occurrence) => (
          <EventRow key={occurrence.key} occurrence={occurrence} contextGoalId={goal.id} />
        )}
      />
    </Section>
  );
}
