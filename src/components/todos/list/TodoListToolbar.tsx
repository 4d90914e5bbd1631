import ArrowDownUp from '@lucide/icons/icons/arrow-down-up';
import Calendar from '@lucide/icons/icons/calendar';
import Flag from '@lucide/icons/icons/flag';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import Target from '@lucide/icons/icons/target';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { selectFilterGoals } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import type { TodoListState } from '@/hooks/todos/useTodoList';
import type { TodoSelection } from '@/hooks/todos/useTodoSelection';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { TextButton } from '@/shared/components/TextButton';
import { BarScope } from '@/theme/BarScope';
import { useIsLargeText } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { TODO_SORTS } from '@domain/todos/sorting';

import { GoalPickerSheet } from '../sheets/GoalPickerSheet';

const SORT_OPTIONS = {
  date: { label: 'By date', detail: 'Earliest first', icon: Calendar },
  priority: { label: 'By priority', detail: 'Highest first', icon: Flag },
  manual: { label: 'My order', detail: 'Drag rows by their handles', icon: GripVertical },
};

type TodoListToolbarProps = {
  list: TodoListState;
  selection: TodoSelection;
  isListEmpty: boolean;
  onEditLists: () => void;
};

export function TodoListToolbar({
  list,
  selection,
  isListEmpty,
  onEditLists,
}: TodoListToolbarProps) {
  const { view, goal, sort, namedLists, setGoalId, setSort } = list;
  const goals = useAppSelector(selectFilterGoals, shallowEqual);
  const [sheet, setSheet] = useState<'goal' | 'sort' | null>(null);
  const isLargeText = useIsLargeText();
  const closeSheet = () => setSheet(null);
  const goalLabel = goal?.title ?? 'All goals';
  const sortButtonProps = {
    label: SORT_OPTIONS[sort].label,
    'aria-label': `Sort: ${SORT_OPTIONS[sort].label}`,
    icon: ArrowDownUp,
    onPress: () => setSheet('sort'),
  };
  const filterButtonProps = {
    label: goalLabel,
    'aria-label': `Filter: ${goalLabel}`,
    icon: Target,
    onPress: () => setSheet('goal'),
  };
  if (isListEmpty && namedLists.length === 0 && !goal) return null;

  return (
    <BarScope>
      <View style={[styles.toolbar, isLargeText && styles.wrapping]}>
        {view !== 'done' &&
          (isLargeText ? (
            <IconButton
              variant="plain"
              tone="secondary"
              style={styles.sortIcon}
              {...sortButtonProps}
            />
          ) : (
            <TextButton size="small" tone="secondary" {...sortButtonProps} />
          ))}
        <View style={styles.filter}>
          {goal && <Chip isSelected {...filterButtonProps} />}
          {!goal && goals.length > 0 && (
            <TextButton size="small" tone="secondary" {...filterButtonProps} />
          )}
        </View>
        <TextButton label="Lists" size="small" tone="secondary" onPress={onEditLists} />
        {!isListEmpty && (
          <TextButton
            label={selection.isActive ? 'Cancel' : 'Select'}
            size="small"
            tone="secondary"
            onPress={selection.isActive ? selection.endSelection : selection.startSelection}
          />
        )}
        {sheet === 'goal' && (
          <GoalPickerSheet
            title="Filter by goal"
            goals={goals}
            nullLabel="All goals"
            value={goal?.id ?? null}
            onSelect={setGoalId}
            onClose={closeSheet}
          />
        )}
        {sheet === 'sort' && (
          <MenuSheet
            title="Sort"
            items={TODO_SORTS.map((option) => ({
              ...SORT_OPTIONS[option],
              isSelected: option === sort,
              onPress: () => setSort(option),
            }))}
            onClose={closeSheet}
          />
        )}
      </View>
    </BarScope>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.ms },
  wrapping: { flexWrap: 'wrap' },
  sortIcon: { marginLeft: -spacing.ms, marginRight: -spacing.sm },
  filter: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
});
