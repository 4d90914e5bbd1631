import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatAmount, formatRelativeDay } from '@/shared/format';
import { useIsLargeText } from '@/theme/ThemeProvider';
import type { AmountHistoryItem } from '@domain/progress/amountProgress';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { formatAmountChange } from './amountLabels';

/** A longer figure moves under the title. */
const MAX_SUFFIX_LENGTH = 12;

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
  const goalAmount = formatAmount(item.goalAmount, goal.unit);
  const isTotal = goal.measure === 'total';
  const secondaryFigure = isTotal ? goalAmount : change;
  const isStacked = useIsLargeText() || secondaryFigure.length > MAX_SUFFIX_LENGTH;
  const details = [
    isStacked && secondaryFigure,
    formatRelativeDay(date, today),
    routine?.title,
    note,
  ];

  function openItem() {
    if (routine) router.push(`/routines/${routine.id}?date=${date}`);
    else onEditEntry(id);
  }

  return (
    <ListRow
      title={isTotal ? change : goalAmount}
      meta={details.filter(Boolean).join(' · ')}
      suffix={
        !isStacked && (
          <Text variant="detail" tone="secondary" style={styles.suffix}>
            {secondaryFigure}
          </Text>
        )
      }
      onPress={openItem}
    />
  );
}

const styles = StyleSheet.create({ suffix: { maxWidth: '40%', textAlign: 'right' } });
