import Plus from '@lucide/icons/icons/plus';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AmountHistoryRow } from '@/components/goals/amounts/AmountHistoryRow';
import { formatAmountChange } from '@/components/goals/amounts/amountLabels';
import { EntrySheet } from '@/components/goals/amounts/EntrySheet';
import { selectAmountHistory } from '@/db/selectors/progress';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatMonthYear } from '@/shared/format';
import { sumAmounts } from '@domain/amounts/amounts';
import { groupBy } from '@domain/collections';
import { getMonth } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

/** Everything that was logged for a goal, by month. The parameter `entry` is the id of one to edit. */
export function GoalEntriesScreen() {
  const { id, entry } = useLocalSearchParams<{ id: string; entry?: string }>();
  const goal = useAppSelector((state) => selectRow(state, 'goals', id));
  if (!goal) return <NotFound subject="goal" />;
  return <GoalEntries goal={goal} initialEntryId={entry ?? null} />;
}

function GoalEntries({ goal, initialEntryId }: { goal: Goal; initialEntryId: Id | null }) {
  const history = useAppSelector((state) => selectAmountHistory(state, goal));
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState(initialEntryId);
  const editedEntry = useRetainedRow('goal_entries', editedId);
  const addEntry = () => setIsAdding(true);

  const itemsByMonth = groupBy([...history].reverse(), (item) => getMonth(item.date));
  const sections = Array.from(itemsByMonth, ([month, items]) => ({
    key: month,
    heading: {
      title: formatMonthYear(month),
      detail: formatAmountChange(sumAmounts(items.map((item) => item.change)), goal.unit),
    },
    items,
  }));

  return (
    <Screen
      title="Logged"
      isScrollable={false}
      header={
        <TitleBar
          title="Logged"
          subtitle={goal.title}
          fallbackHref={`/goals/${goal.id}`}
          trailing={<IconButton icon={Plus} label="Add entry" onPress={addEntry} />}
        />
      }
    >
      <CardList
        sections={sections}
        getKey={(item) => item.id}
        renderItem={(item) => (
          <AmountHistoryRow goal={goal} item={item} onEditEntry={setEditedId} />
        )}
        empty={
          <EmptyState
            picture={<EmptyArt kind="goals" />}
            title="Nothing logged yet"
            message="Each entry moves the goal, and is listed here."
            action={{ label: 'Log progress', icon: Plus, onPress: addEntry }}
          />
        }
      />
      {isAdding && <EntrySheet goal={goal} onClose={() => setIsAdding(false)} />}
      {editedEntry?.goal_id === goal.id && (
        <EntrySheet goal={goal} entry={editedEntry} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
}
