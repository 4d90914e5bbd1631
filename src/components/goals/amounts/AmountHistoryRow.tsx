import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatRelativeDay } from '@/shared/format';
import type { AmountHistoryItem } from '@domain/progress/amountProgress';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { formatAmountChange, formatQuantity } from './amountLabels';

type AmountHistoryRowProps = {
  goal: Goal;
  item: AmountHistoryItem;
  onEditEntry: (entryId: Id) => void;
};

/** A routine's amount opens that day on the routine's page. */
export function AmountHistoryRow({ goal, item, onEditEntry }: AmountHistoryRowProps) {
  const today = useToday();
  const { id, date, note, routine } = item;
  const change = formatAmountChange(item.change, goal.unit);
  const goalAmount = formatQuantity(item.goalAmount, goal.unit);
  const isTotal = goal.measure === 'total';

  function openItem() {
    if (routine) router.push(`/routines/${routine.id}?date=${date}`);
    else onEditEntry(id);
  }

  return (
    <ListRow
      title={isTotal ? change : goalAmount}
      meta={[formatRelativeDay(date, today), routine?.title, note].filter(Boolean).join(' · ')}
      suffix={
        <Text variant="detail" tone="secondary" style={styles.suffix}>
          {isTotal ? goalAmount : change}
        </Text>
      }
      onPress={openItem}
    />
  );
}

const styles = StyleSheet.create({ suffix: { maxWidth: '40%', textAlign: 'right' } });
