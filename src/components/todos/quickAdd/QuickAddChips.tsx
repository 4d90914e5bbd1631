import Calendar from '@lucide/icons/icons/calendar';
import Flag from '@lucide/icons/icons/flag';
import Hash from '@lucide/icons/icons/hash';
import Repeat from '@lucide/icons/icons/repeat';
import Target from '@lucide/icons/icons/target';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { selectActiveGoals } from '@/db/selectors/goals';
import { selectRow } from '@/db/selectors/rows';
import { selectTodoLists } from '@/db/selectors/todoLists';
import { useAppSelector } from '@/hooks/store';
import { describeDueDate } from '@/hooks/todos/messages';
import type { QuickAddState } from '@/hooks/todos/useQuickAdd';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { Text } from '@/shared/components/Text';
import { formatShortDate } from '@/shared/format';
import { useTheme, useIsNarrowWindow } from '@/theme/ThemeProvider';
import type { TodoListRow } from '@domain/records/types';
import { describeRule } from '@domain/recurrence/describe';
import { formatCount } from '@domain/text/text';
import { PRIORITY_LABELS } from '@domain/todos/labels';
import { buildPlainDraft, countReadValues, type Reading } from '@domain/todos/quickAdd';

import { getRemovableChipProps, useChipSheet } from './chipBehavior';
import { ListDot } from '../ListDot';
import { PRIORITY_TONES } from '../priorityTones';
import { DueDateSheet } from '../sheets/DueDateSheet';
import { GoalPickerSheet } from '../sheets/GoalPickerSheet';
import { ListPickerSheet } from '../sheets/ListPickerSheet';
import { PrioritySheet } from '../sheets/PrioritySheet';

type Field = Reading['kind'];

/** `emptyLabel` is shown while the field has no value. Without one, the chip is only its icon. */
const FIELD_NAMES: Record<Field, { name: string; plural: string; emptyLabel?: string }> = {
  date: { name: 'Due date', plural: 'dates' },
  list: { name: 'List', plural: 'lists', emptyLabel: 'List' },
  priority: { name: 'Priority', plural: 'priorities' },
  goal: { name: 'Goal', plural: 'goals', emptyLabel: 'Goal' },
};

type QuickAddChipsProps = { quickAdd: QuickAddState; focusInput: () => void };

export function QuickAddChips({ quickAdd, focusInput }: QuickAddChipsProps) {
  const { options, drafts, readings, changeOptions, dismissReadings } = quickAdd;
  const draft = (drafts.length === 1 && drafts[0]) || buildPlainDraft('', options);
  const { colors } = useTheme();
  const today = useToday();
  const goals = useAppSelector(selectActiveGoals);
  const lists = useAppSelector(selectTodoLists);
  const goal = useAppSelector((state) => selectRow(state, 'goals', draft.goal_id));
  const { sheet, setSheet, closeSheet } = useChipSheet<Field>(focusInput);
  const list = lists.find(({ id }) => id === draft.list_id);
  const listLabel = list?.title ?? (draft.newListTitle && `${draft.newListTitle} (new)`);
  const hasPriority = draft.priority !== 'none';

  function dismissField(field: Field) {
    dismissReadings(field);
    focusInput();
  }

  function getChipProps(field: Field, value: string | null): FieldChipProps {
    if (!readings.some(({ kind }) => kind === field)) {
      const isSet = field === 'date' ? options.date !== null : value !== null;
      return { field, value, state: isSet ? 'chosen' : 'empty', onPress: setSheet };
    }
    const countLabel = formatCount(
      countReadValues(drafts, field),
      field,
      FIELD_NAMES[field].plural,
    );
    const summary = drafts.length === 1 && value ? value : countLabel;
    return { field, value: summary, state: 'read', onPress: dismissField };
  }

  return (
    <>
      {draft.rrule && draft.due_date && (
        <Text variant="detail" tone="accent">
          {describeRule(draft.rrule, draft.due_date, (date) => formatShortDate(date, today))}
        </Text>
      )}
      <ChipRow layout="wrap">
        <FieldChip
          icon={draft.rrule ? Repeat : Calendar}
          {...getChipProps('date', describeDueDate(draft, today) ?? 'No date')}
        />
        {(lists.length > 0 || readings.some(({ kind }) => kind === 'list')) && (
          <FieldChip
            icon={list ? undefined : Hash}
            list={list}
            style={styles.namedChip}
            {...getChipProps('list', listLabel)}
          />
        )}
        <FieldChip
          icon={Flag}
          color={hasPriority ? colors[PRIORITY_TONES[draft.priority]] : undefined}
          {...getChipProps('priority', hasPriority ? PRIORITY_LABELS[draft.priority] : null)}
        />
        <FieldChip
          icon={Target}
          style={styles.namedChip}
          {...getChipProps('goal', goal?.title ?? null)}
        />
      </ChipRow>
      {sheet === 'date' && (
        <DueDateSheet
          title="Due date"
          value={options.date}
          onSelect={(date) => changeOptions({ date })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'list' && (
        <ListPickerSheet
          title="List"
          value={options.listId}
          onSelect={(listId) => changeOptions({ listId })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'priority' && (
        <PrioritySheet
          value={options.priority}
          onSelect={(priority) => changeOptions({ priority })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'goal' && (
        <GoalPickerSheet
          title="Goal"
          goals={goals}
          nullLabel="No goal"
          value={options.goalId}
          onSelect={(goalId) => changeOptions({ goalId })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

type FieldChipProps = Pick<ComponentProps<typeof Chip>, 'icon' | 'color' | 'style'> & {
  field: Field;
  value: string | null;
  /** A press dismisses a value that was `read` from the text, and otherwise opens the picker. */
  state: 'empty' | 'chosen' | 'read';
  list?: TodoListRow;
  onPress: (field: Field) => void;
};

/** Its props are unchanged by most keystrokes, which therefore do not render the `Chip`. */
function FieldChip({ field, value, state, list, icon, color, style, onPress }: FieldChipProps) {
  const isNarrow = useIsNarrowWindow();
  const { name, emptyLabel } = FIELD_NAMES[field];
  const appearance = { icon, color, style, leading: list && <ListDot list={list} /> };
  const handlePress = () => onPress(field);
  if (state === 'read' && value) {
    return <Chip {...appearance} {...getRemovableChipProps(field, value, handlePress)} />;
  }
  return (
    <Chip
      {...appearance}
      isSelected={state === 'chosen'}
      label={value ?? (isNarrow ? undefined : emptyLabel)}
      aria-label={`${name}: ${value ?? 'None'}`}
      onPress={handlePress}
    />
  );
}

// A long list or goal title leaves room for another chip on its line.
const styles = StyleSheet.create({ namedChip: { maxWidth: '48%' } });
