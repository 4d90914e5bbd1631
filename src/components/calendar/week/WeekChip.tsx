import type { LucideIconData } from '@lucide/icons';
import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import Check from '@lucide/icons/icons/check';
import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Feather from '@lucide/icons/icons/feather';
import Flag from '@lucide/icons/icons/flag';
import Pencil from '@lucide/icons/icons/pencil';
import Plus from '@lucide/icons/icons/plus';
import Repeat from '@lucide/icons/icons/repeat';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import Smartphone from '@lucide/icons/icons/smartphone';
import Sparkle from '@lucide/icons/icons/sparkle';
import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { dequal } from 'dequal/lite';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { getEventHref } from '@/components/events/eventLabels';
import { TodoFieldSheet } from '@/components/todos/sheets/TodoFieldSheet';
import { useItemColor } from '@/hooks/calendar/useItemColor';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { Icon } from '@/shared/components/Icon';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatTime } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useLineCount } from '@/theme/ThemeProvider';
import { sizes } from '@/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { getItemTitle, isItemDone, type CalendarItem } from '@domain/calendar/items';
import { getItemInterval } from '@domain/calendar/timeline';
import type { LocalDate } from '@domain/dates/localDate';
import { fromMinuteOfDay } from '@domain/dates/localTime';
import type { Todo } from '@domain/records/types';

import { Draggable } from '../drag/Draggable';
import { getItemSurfaceStyle } from '../itemSurface';
import { SessionMenu } from '../SessionMenu';

const PILL_HEIGHT = 34;

/** `noun` says in the accessible name what the icon shows. */
type KindMarker = { noun?: string; icon?: LucideIconData; doneIcon?: LucideIconData };

const KIND_MARKERS: Record<CalendarItem['kind'], KindMarker> = {
  achievement: { noun: 'goal achieved', icon: Sparkle },
  event: {},
  deviceEvent: { noun: 'from this phone’s calendar', icon: Smartphone },
  deadline: { noun: 'goal deadline', icon: Flag },
  session: { noun: 'routine', icon: Circle, doneIcon: CircleCheck },
  todo: { noun: 'to-do', icon: Square, doneIcon: SquareCheck },
  laterRound: { noun: 'repeating to-do', icon: Repeat },
  diary: { icon: Feather },
};

function getChipText(item: CalendarItem, date: LocalDate): string {
  const interval = getItemInterval(item, date);
  const title = getItemTitle(item);
  if (!interval) return title;
  return item.kind === 'event' && item.occurrence.firstPart
    ? `${title} until ${formatTime(fromMinuteOfDay(interval.end))}`
    : `${formatTime(fromMinuteOfDay(interval.start))} ${title}`;
}

type WeekChipProps = { item: CalendarItem; date: LocalDate; onOpenDay: (date: LocalDate) => void };

/** Compares by value, because a change to one item of a day rebuilds every `item`. */
export const WeekChip = memo(function WeekChip({ item, date, onOpenDay }: WeekChipProps) {
  const styles = useStyles();
  const color = useItemColor(item);
  const [sheet, setSheet] = useState<'menu' | 'date' | null>(null);
  const lineCount = useLineCount(1);
  const closeSheet = () => setSheet(null);
  const isDone = isItemDone(item);
  const marker = KIND_MARKERS[item.kind];
  const icon = isDone ? marker.doneIcon : marker.icon;
  const text = getChipText(item, date);

  function openItem() {
    switch (item.kind) {
      case 'event':
        return router.push(getEventHref(item.occurrence));
      case 'deviceEvent':
        return onOpenDay(date);
      case 'achievement':
      case 'deadline':
        return router.push(`/goals/${item.goal.id}`);
      case 'laterRound':
        return router.push(`/todos/${item.todo.id}`);
      case 'diary':
        return router.push(`/diary/${date}`);
      case 'session':
      case 'todo':
        return setSheet('menu');
    }
  }

  return (
    <>
      <Draggable item={item} sourceDate={date} style={styles.frame}>
        <Touchable
          aria-label={[text, marker.noun, isDone && 'done'].filter(Boolean).join(', ')}
          onPress={openItem}
          style={styles.target}
        >
          <View style={[styles.pill, getItemSurfaceStyle(item, color)]}>
            {icon && <Icon icon={icon} color={color} size={sizes.iconSmall} />}
            <Text
              variant="label"
              tone={isDone || item.kind === 'laterRound' ? 'muted' : 'text'}
              numberOfLines={lineCount}
              style={styles.text}
            >
              {text}
            </Text>
          </View>
        </Touchable>
      </Draggable>
      {sheet === 'menu' && item.kind === 'session' && (
        <SessionMenu session={item} onClose={closeSheet} />
      )}
      {sheet === 'menu' && item.kind === 'todo' && (
        <PlacedTodoMenu todo={item.todo} onMove={() => setSheet('date')} onClose={closeSheet} />
      )}
      {sheet === 'date' && item.kind === 'todo' && (
        <TodoFieldSheet field="date" todos={[item.todo]} onClose={closeSheet} />
      )}
    </>
  );
}, dequal);

/**
 * Shows where the tray's selected item would go; the whole row is its button. In a narrow space its
 * label wraps out of view, so that selecting an item seldom changes the height of a row.
 */
export function PlaceholderChip({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.target, styles.placeholderFrame]}>
      <View style={[styles.pill, styles.placeholder]}>
        <View style={styles.placeholderIcon}>
          <Icon icon={Plus} size={sizes.iconSmall} />
        </View>
        <Text variant="detail" tone="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </View>
  );
}

type PlacedTodoMenuProps = { todo: Todo; onMove: () => void; onClose: () => void };

function PlacedTodoMenu({ todo, onMove, onClose }: PlacedTodoMenuProps) {
  const { completeTodos, reopenTodos } = useTodoActions();
  const stateItems: MenuItem[] = todo.done
    ? [{ label: 'Mark as not done', icon: RotateCcw, onPress: () => reopenTodos([todo]) }]
    : [
        { label: 'Mark as done', icon: Check, onPress: () => completeTodos([todo]) },
        { label: 'Move to another day', icon: CalendarArrowUp, onPress: onMove },
      ];
  const editItem = { label: 'Edit', icon: Pencil, onPress: () => router.push(`/todos/${todo.id}`) };
  return <MenuSheet title={todo.title} items={[...stateItems, editItem]} onClose={onClose} />;
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: { maxWidth: '100%' },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    outlineOffset: -2,
  },
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small + spacing.xxs,
  },
  placeholderFrame: {
    minWidth: PILL_HEIGHT,
    flexBasis: PILL_HEIGHT,
    flexGrow: 1,
    alignItems: 'flex-start',
  },
  placeholderIcon: { height: '100%', justifyContent: 'center' },
  placeholder: {
    height: PILL_HEIGHT,
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  text: { flexShrink: 1 },
}));
