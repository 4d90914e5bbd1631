import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Copy from '@lucide/icons/icons/copy';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { selectRow } from '@/db/selectors/rows';
import { useEventActions } from '@/hooks/events/useEventActions';
import { useEventColor } from '@/hooks/events/useEventColor';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Badge } from '@/shared/components/Badge';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { MetaItem } from '@/shared/components/MetaItem';
import { DateSheet } from '@/shared/components/pickers/DateSheet';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { SwipeRow } from '@/shared/components/SwipeRow';
import { useItemState } from '@/shared/useItemState';
import { useIsLargeText, useIsNarrowWindow } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { getFirstPart, type Occurrence } from '@domain/events/occurrences';
import type { Id } from '@domain/records/ids';

import { CopyToDaysSheet } from './CopyToDaysSheet';
import { describeCountdown, describeEventTimes, getEventHref, listEventFacts } from './eventLabels';
import { EventTimes } from './EventTimes';

type EventRowProps = {
  occurrence: Occurrence;
  /** The day whose list holds the row. Without it, the row shows its own date. */
  contextDate?: LocalDate;
  /** The goal whose page holds the row, which the row then omits. */
  contextGoalId?: Id;
  /** Shows a countdown in place of the menu button. */
  minutesUntilStart?: number;
  /** Search terms to highlight. */
  terms?: readonly string[];
};

export function EventRow({
  occurrence,
  contextDate,
  contextGoalId,
  minutesUntilStart,
  terms,
}: EventRowProps) {
  const { key, event } = occurrence;
  const firstPart = getFirstPart(occurrence);
  const { date } = firstPart;
  const today = useToday();
  const color = useEventColor(event);
  const { deleteOccurrence, moveOccurrence } = useEventActions();
  const [sheet, setSheet] = useItemState<'menu' | 'move' | 'copy' | null>(key, null);
  const closeSheet = () => setSheet(null);
  const timeFacts = useIsLargeText() ? [{ label: describeEventTimes(event) }] : [];
  const goal = useAppSelector((state) => selectRow(state, 'goals', event.goal_id));
  const goalColor = useGoalColor(event.goal_id);
  const goalFacts =
    goal && goal.id !== contextGoalId
      ? [{ icon: Target, label: goal.title, color: goalColor }]
      : [];
  const facts = [...timeFacts, ...listEventFacts(occurrence, contextDate, today), ...goalFacts];
  const isNarrow = useIsNarrowWindow();
  const countdown = minutesUntilStart !== undefined && (
    <Badge key="countdown" label={describeCountdown(minutesUntilStart)} />
  );
  const metaItems = [
    ...facts.map((fact, index) => <MetaItem key={index} {...fact} />),
    ...(isNarrow && countdown ? [countdown] : []),
  ];

  const moveAction = {
    label: 'Move',
    icon: CalendarArrowUp,
    onPress: () => setSheet('move'),
  };
  const deleteAction = {
    label: 'Delete',
    icon: Trash,
    onPress: () => void deleteOccurrence(event.id, date),
  };
  const duplicateAction = {
    label: 'Duplicate',
    icon: Copy,
    onPress: () => router.push(`/events/new?copyOf=${event.id}&date=${date}`),
  };

  return (
    <>
      <SwipeRow
        itemKey={key}
        rightActions={[
          { ...moveAction, tone: 'event' },
          { ...deleteAction, tone: 'danger' },
        ]}
      >
        <ListRow
          title={terms ? <HighlightedText text={event.title} terms={terms} /> : event.title}
          meta={metaItems.length > 0 && metaItems}
          prefix={<EventTimes event={event} color={color} />}
          status={!isNarrow && countdown}
          trailing={
            minutesUntilStart === undefined && (
              <IconButton
                icon={Ellipsis}
                label={`Actions for ${event.title}`}
                variant="plain"
                onPress={() => setSheet('menu')}
                style={styles.menuButton}
              />
            )
          }
          onPress={() => router.push(getEventHref(occurrence))}
        />
      </SwipeRow>
      {sheet === 'menu' && (
        <MenuSheet
          title={event.title}
          items={[
            { ...moveAction, label: 'Move to another day' },
            { label: 'Copy to days…', icon: CalendarDays, onPress: () => setSheet('copy') },
            duplicateAction,
            { ...deleteAction, isDestructive: true },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet === 'move' && (
        <DateSheet
          title="Move to"
          value={date}
          onSelect={(nextDate) => void moveOccurrence(event.id, date, nextDate)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'copy' && <CopyToDaysSheet occurrence={firstPart} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.ms },
});
