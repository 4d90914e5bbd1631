import { router } from 'expo-router';
import { useState } from 'react';

import { useRetainedRow } from '@/hooks/useRetainedRow';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import type { AmountHistoryItem } from '@domain/progress/amountProgress';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { AmountHistoryRow } from './AmountHistoryRow';
import { EntrySheet } from './EntrySheet';

const MAX_ROW_COUNT = 3;

type RecentEntriesProps = { goal: Goal; history: readonly AmountHistoryItem[] };

/** The Logged section of a goal's page. */
export function RecentEntries({ goal, history }: RecentEntriesProps) {
  const [editedId, setEditedId] = useState<Id | null>(null);
  const editedEntry = useRetainedRow('goal_entries', editedId);
  const recentItems = history.slice(-MAX_ROW_COUNT).reverse();
  const seeAllAction = {
    label: 'See all',
    'aria-label': 'See all entries',
    onPress: () => router.push(`/goals/${goal.id}/entries`),
  };

  return (
    <>
      {history.length > 0 && (
        <Section title="Logged" action={history.length > MAX_ROW_COUNT ? seeAllAction : undefined}>
          <Card variant="list">
            {recentItems.map((item) => (
              <AmountHistoryRow key={item.id} goal={goal} item={item} onEditEntry={setEditedId} />
            ))}
          </Card>
        </Section>
      )}
      {editedEntry && (
        <EntrySheet goal={goal} entry={editedEntry} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
