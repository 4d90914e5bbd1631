import { View } from 'react-native';

import { selectCanMoveTo } from '@/db/selectors/calendarPlanning';
import { useDayMarks } from '@/hooks/calendar/useDayMarks';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { getMovableTitle, type PendingMove } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import { DayDots } from '../DayDots';
import { WeekDayLabel } from './WeekDayLabel';

type PlacementProps = { move: PendingMove; onPlace: (move: PendingMove, date: LocalDate) => void };

/** Repeats the week's days below the tray's selected item, because a full week scrolls them away. */
export function TrayDayPicker({
  dates,
  ...props
}: PlacementProps & { dates: readonly LocalDate[] }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View
        role="group"
        aria-label={`Days for ${getMovableTitle(props.move.item)}`}
        style={styles.days}
      >
        {dates.map((date) => (
          <DayButton key={date} date={date} {...props} />
        ))}
      </View>
    </View>
  );
}

function DayButton({ date, move, onPlace }: PlacementProps & { date: LocalDate }) {
  const styles = useStyles();
  const today = useToday();
  const { marks, label } = useDayMarks(date);
  const canPlace = useAppSelector((state) => selectCanMoveTo(state, move, date, today));
  return (
    <Touchable
      aria-label={label}
      haptic="impact"
      disabled={!canPlace}
      onPress={() => onPlace(move, date)}
      style={styles.target}
    >
      <View style={[styles.day, canPlace && styles.available]}>
        <WeekDayLabel date={date} />
        <DayDots dots={marks.dots} busyness={marks.busyness} band={null} isFaint={false} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  line: { width: '100%', paddingVertical: spacing.xs },
  days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -(spacing.sm + spacing.xxs) },
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radius.field,
  },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  available: { borderColor: colors.accent },
}));
