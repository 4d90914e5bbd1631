import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Clock from '@lucide/icons/icons/clock';
import Feather from '@lucide/icons/icons/feather';
import ListChecks from '@lucide/icons/icons/list-checks';
import Plus from '@lucide/icons/icons/plus';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDayDeviceOccurrences } from '@/db/selectors/calendar';
import { selectOccurrences } from '@/db/selectors/events';
import { selectSummaryTodos } from '@/db/selectors/todos';
import { useAppSelector } from '@/hooks/store';
import { useIsSmallWindow } from '@/hooks/today/useIsSmallWindow';
import { useCurrentTime, useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatTime } from '@/shared/format';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { BarScope } from '@/theme/BarScope';
import { useTheme } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { formatCount } from '@domain/text/text';
import { findNextOccurrence } from '@domain/today/nextEvent';
import { isOverdue } from '@domain/todos/views';

import { DiaryLineSheet } from '../diary/DiaryLineSheet';
import { getEventHref } from '../events/eventLabels';
import { EventQuickAddSheet } from '../events/quickAdd/EventQuickAddSheet';
import { QuickAddSheet } from '../todos/quickAdd/QuickAddSheet';

/** With less room than this beside the to-dos, the event moves to a line of its own. */
const MIN_EVENT_WIDTH = 124;

type DaySummaryProps = { date: LocalDate };

/** What `date` holds, and a button that adds to it. */
export function DaySummary({ date }: DaySummaryProps) {
  const isSmallWindow = useIsSmallWindow();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <BarScope>
          <TodoCountChip date={date} />
          {!isSmallWindow && <NextEventChip date={date} />}
        </BarScope>
      </View>
      <AddButton date={date} />
    </View>
  );
}

function TodoCountChip({ date }: DaySummaryProps) {
  const today = useToday();
  const liveTodos = useAppSelector((state) => selectSummaryTodos(state, date, today));
  // A narrower chip can unwrap the row, which would move the rows below it during a double tap.
  const todos = useLingeringRows(liveTodos, date);
  const lateCount = todos.filter((todo) => isOverdue(todo, today)).length;
  const label = todos.length > 0 ? formatCount(todos.length, 'to-do') : 'No to-dos due';
  const lateLabel = lateCount > 0 ? `· ${formatNumber(lateCount)} late` : null;
  return (
    <Chip
      label={label}
      aria-label={lateLabel ? `${label} ${lateLabel}` : label}
      leading={<Icon icon={ListChecks} tone="todo" size={sizes.iconSmall} />}
      trailing={
        lateLabel && (
          <Text variant="label" tone="danger">
            {lateLabel}
          </Text>
        )
      }
      onPress={() => router.push('/todos')}
    />
  );
}

function NextEventChip({ date }: DaySummaryProps) {
  const today = useToday();
  const currentTime = useCurrentTime();
  const columnStyle = useColumnStyle(MIN_EVENT_WIDTH);
  const occurrences = useAppSelector((state) =>
    selectOccurrences(state, { start: date, end: date }),
  );
  const deviceOccurrences = useAppSelector((state) => selectDayDeviceOccurrences(state, date));
  const fromTime = date === today ? currentTime : '00:00';
  const occurrence = findNextOccurrence([...occurrences, ...deviceOccurrences], fromTime);
  if (!occurrence || date < today) return null;

  const { event } = occurrence;
  const time = event.start_time && formatTime(event.start_time);
  // An event of a device calendar has no page of its own.
  const href: Href =
    'calendarTitle' in occurrence ? `/calendar?date=${date}` : getEventHref(occurrence);
  return (
    <View style={[columnStyle, styles.event]}>
      <Chip
        label={event.title}
        aria-label={`Next event: ${event.title}, ${time ?? 'all day'}`}
        leading={<Icon icon={Clock} tone="event" size={sizes.iconSmall} />}
        trailing={
          time && (
            <Text variant="label" tone="event">
              {time}
            </Text>
          )
        }
        onPress={() => router.navigate(href)}
      />
    </View>
  );
}

function AddButton({ date }: DaySummaryProps) {
  const { colors } = useTheme();
  const [sheet, setSheet] = useState<'menu' | 'todo' | 'event' | 'diary' | null>(null);
  const closeSheet = () => setSheet(null);
  const items = [
    { label: 'To-do', icon: ListChecks, iconColor: colors.todo, onPress: () => setSheet('todo') },
    {
      label: 'Event',
      icon: CalendarPlus,
      iconColor: colors.event,
      onPress: () => setSheet('event'),
    },
    {
      label: 'Diary line',
      icon: Feather,
      iconColor: colors.diary,
      onPress: () => setSheet('diary'),
    },
  ];
  return (
    <>
      <IconButton
        icon={Plus}
        label="Add to your day"
        variant="primary"
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <MenuSheet title="Add to your day" items={items} onClose={closeSheet} />}
      {sheet === 'todo' && <QuickAddSheet defaults={{ date, goalId: null }} onClose={closeSheet} />}
      {sheet === 'event' && <EventQuickAddSheet date={date} onClose={closeSheet} />}
      {sheet === 'diary' && <DiaryLineSheet date={date} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginVertical: spacing.xs },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  event: { alignItems: 'flex-start' },
});
