import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Square from '@lucide/icons/icons/square';
import { router } from 'expo-router';
import { View } from 'react-native';

import { selectOpenTodos } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { formatDuration, formatRelativeDay, formatTime, formatTimeRange } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { useIsLargeText, useTheme } from '@/theme/ThemeProvider';
import { listFittingTodos, scheduleTodoInGap } from '@domain/calendar/placement';
import type { Interval } from '@domain/calendar/timeline';
import type { LocalDate } from '@domain/dates/localDate';
import { fromMinuteOfDay, MINUTES_PER_HOUR } from '@domain/dates/localTime';
import type { Todo } from '@domain/records/types';

import { TIME_COLUMN_WIDTH } from '../events/EventTimes';

const MAX_OFFERED_TODO_COUNT = 20;

function describeFreeTime({ start, end }: Interval): string {
  return `${formatDuration(end - start)} free`;
}

function formatInterval({ start, end }: Interval): string {
  return formatTimeRange(fromMinuteOfDay(start), fromMinuteOfDay(end));
}

function describeTodo({ duration_min, due_date }: Todo, today: LocalDate): string {
  return [
    duration_min && formatDuration(duration_min),
    due_date && formatRelativeDay(due_date, today),
  ]
    .filter(Boolean)
    .join(' · ');
}

type GapRowProps = { gap: Interval; onPress: () => void };

export function GapRow({ gap, onPress }: GapRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={[styles.outline, !isLargeText && styles.indented]}>
        <Text variant="detail" tone="muted">
          {describeFreeTime(gap)}
        </Text>
        <Text variant="detail" tone="accent">
          Plan something
        </Text>
      </View>
    </Touchable>
  );
}

type GapSheetProps = { date: LocalDate; gap: Interval; onClose: () => void };

/** Offers a new event at the start of `gap`, and the to-dos that fit into it. */
export function GapSheet({ date, gap, onClose }: GapSheetProps) {
  const { colors } = useTheme();
  const commit = useCommit();
  const today = useToday();
  const todos = listFittingTodos(useAppSelector(selectOpenTodos), date, gap, today);
  const start = fromMinuteOfDay(gap.start);
  const eventEnd = fromMinuteOfDay(Math.min(gap.start + MINUTES_PER_HOUR, gap.end));
  const undoMessage = `Planned for ${formatTime(start)}`;

  const eventItem: MenuItem = {
    label: 'New event',
    detail: formatTimeRange(start, eventEnd),
    icon: CalendarPlus,
    iconColor: colors.event,
    onPress: () => router.push(`/events/new?date=${date}&start=${start}&end=${eventEnd}`),
  };
  const todoItems = todos.slice(0, MAX_OFFERED_TODO_COUNT).map((todo) => ({
    label: todo.title,
    detail: describeTodo(todo, today),
    icon: Square,
    onPress: () => commit([scheduleTodoInGap(todo, date, gap)], { undoMessage }),
  }));

  return (
    <MenuSheet
      title={`Free ${formatInterval(gap)}`}
      items={[eventItem, ...todoItems]}
      onClose={onClose}
    />
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, outlineOffset: -2 },
  outline: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
  indented: { marginLeft: TIME_COLUMN_WIDTH + spacing.sm },
}));
