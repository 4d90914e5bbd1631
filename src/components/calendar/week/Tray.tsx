import ClockExclamation from '@lucide/icons/icons/clock-exclamation-point';
import Sparkles from '@lucide/icons/icons/sparkles';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { Icon } from '@/shared/components/Icon';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';
import type { TrayItem } from '@domain/calendar/placement';
import type { Id } from '@domain/records/ids';
import { isOverdue } from '@domain/todos/views';

import { Draggable } from '../drag/Draggable';

const TODOS_PER_PAGE = 8;

type TrayProps = {
  items: readonly TrayItem[];
  selectedKey: string | null;
  /** Rendered below the selected item. */
  dayPicker: ReactNode;
  onSelect: (key: string | null) => void;
  onSuggest: () => void;
};

function getHint(itemCount: number, hasSelection: boolean): string {
  if (itemCount === 0) return 'Everything has its day.';
  return hasSelection ? 'Now tap a day.' : 'Tap one, then a day. Or hold it and drag.';
}

export function Tray({ items, selectedKey, dayPicker, onSelect, onSuggest }: TrayProps) {
  const styles = useStyles();
  const [todoLimit, setTodoLimit] = useState(TODOS_PER_PAGE);
  const quotaCount = items.filter(({ kind }) => kind === 'quota').length;
  const visibleItems = items.slice(0, quotaCount + todoLimit);
  const hiddenCount = items.length - visibleItems.length;
  const suggestAction = {
    label: 'Suggest days',
    icon: Sparkles,
    tone: 'accent',
    onPress: onSuggest,
  } as const;

  return (
    <Section title="Still to place" action={quotaCount > 0 ? suggestAction : undefined}>
      <ChipRow layout="wrap" role="group" aria-label="Still to place">
        {visibleItems.map((item) => (
          <Fragment key={item.key}>
            <Draggable item={item} sourceDate={null} style={styles.chip}>
              <TrayChip item={item} isSelected={item.key === selectedKey} onSelect={onSelect} />
            </Draggable>
            {item.key === selectedKey && dayPicker}
          </Fragment>
        ))}
        {hiddenCount > 0 && (
          <TextButton
            label={`${hiddenCount} more`}
            size="small"
            onPress={() => setTodoLimit(todoLimit + 2 * TODOS_PER_PAGE)}
          />
        )}
      </ChipRow>
      <Text variant="detail" tone="muted" style={styles.hint}>
        {getHint(items.length, selectedKey !== null)}
      </Text>
    </Section>
  );
}

type TrayChipProps = Pick<TrayProps, 'onSelect'> & { item: TrayItem; isSelected: boolean };

function TrayChip({ item, isSelected, onSelect }: TrayChipProps) {
  const today = useToday();
  const toggleProps = {
    role: 'checkbox',
    isSelected,
    onPress: () => onSelect(isSelected ? null : item.key),
  } as const;

  if (item.kind === 'quota') {
    const { routine, count } = item;
    const label = count > 1 ? `${routine.title} × ${count}` : routine.title;
    return (
      <Chip
        label={label}
        aria-label={`Place ${label}`}
        leading={<GoalDot goalId={routine.goal_id} />}
        {...toggleProps}
      />
    );
  }
  const isLate = isOverdue(item.todo, today);
  return (
    <Chip
      label={item.todo.title}
      aria-label={`Place ${item.todo.title}${isLate ? ', overdue' : ''}`}
      leading={isLate && <Icon icon={ClockExclamation} tone="danger" size={sizes.iconSmall} />}
      {...toggleProps}
    />
  );
}

function GoalDot({ goalId }: { goalId: Id }) {
  const styles = useStyles();
  const color = useGoalColor(goalId);
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const useStyles = createStyles(({ radius, spacing }) => ({
  chip: { maxWidth: '100%' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
  hint: { marginTop: spacing.xs },
}));
