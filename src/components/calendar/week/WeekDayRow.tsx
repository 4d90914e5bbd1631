import Plus from '@lucide/icons/icons/plus';
import { View } from 'react-native';

import { BreakMark } from '@/components/breaks/BreakMark';
import { selectCanMoveTo } from '@/db/selectors/calendarPlanning';
import { useDayItems } from '@/hooks/calendar/useDayItems';
import { useDayMarks } from '@/hooks/calendar/useDayMarks';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Divider } from '@/shared/components/Divider';
import { TextButton } from '@/shared/components/TextButton';
import { Touchable } from '@/shared/components/Touchable';
import { formatLongDate } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { PendingMove } from '@domain/calendar/placement';
import { sortByTime } from '@domain/calendar/timeline';
import type { LocalDate } from '@domain/dates/localDate';

import { PlaceholderChip, WeekChip } from './WeekChip';
import { WeekDayLabel } from './WeekDayLabel';
import { DropTarget } from '../drag/DropTarget';

type WeekDayRowProps = {
  date: LocalDate;
  hasDivider: boolean;
  /** The move of the tray's selected item. */
  pendingMove: PendingMove | null;
  onPlace: (move: PendingMove, date: LocalDate) => void;
  onAdd: (date: LocalDate) => void;
  onOpenDay: (date: LocalDate) => void;
};

export function WeekDayRow({
  date,
  hasDivider,
  pendingMove,
  onPlace,
  onAdd,
  onOpenDay,
}: WeekDayRowProps) {
  const styles = useStyles();
  const today = useToday();
  const items = sortByTime(useDayItems(date), date);
  const { marks, label } = useDayMarks(date);
  const acceptedMove = useAppSelector((state) =>
    pendingMove && selectCanMoveTo(state, pendingMove, date, today) ? pendingMove : null,
  );
  const isToday = date === today;
  const emptyLabel = marks.isBreak ? 'On a break' : 'Free day';

  return (
    <>
      {hasDivider && <Divider isInset />}
      <View role="group" aria-label={formatLongDate(date, today)} style={styles.row}>
        <DropTarget date={date} />
        <Touchable
          aria-label={label}
          aria-current={isToday ? 'date' : undefined}
          onPress={() => onOpenDay(date)}
          style={[styles.day, isToday && styles.today]}
        >
          {marks.isBreak && <BreakMark style={styles.breakMark} />}
          <WeekDayLabel date={date} />
        </Touchable>
        <View style={styles.chips}>
          {items.map((item) => (
            <WeekChip key={item.key} item={item} date={date} onOpenDay={onOpenDay} />
          ))}
          {acceptedMove && (
            <PlaceholderChip
              label={items.length > 0 ? 'Place here' : `${emptyLabel} · place here`}
            />
          )}
          {!acceptedMove && items.length === 0 && (
            <TextButton
              label={emptyLabel}
              aria-label={`${emptyLabel}: add to ${formatLongDate(date, today)}`}
              icon={Plus}
              size="small"
              tone="muted"
              onPress={() => onAdd(date)}
            />
          )}
        </View>
        {acceptedMove && (
          <Touchable
            aria-label={`Place on ${label}`}
            haptic="impact"
            onPress={() => onPlace(acceptedMove, date)}
            style={styles.placeButton}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  today: { backgroundColor: colors.accentTint },
  breakMark: { borderRadius: radius.field },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs + spacing.xxs },
  placeButton: { position: 'absolute', inset: 0, borderRadius: radius.field, outlineOffset: -2 },
}));
