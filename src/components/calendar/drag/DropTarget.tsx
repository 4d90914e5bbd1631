import { use } from 'react';
import { View } from 'react-native';

import { selectCanMoveTo } from '@/db/selectors/calendarPlanning';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { createStyles } from '@/theme/createStyles';
import type { PendingMove } from '@domain/calendar/placement';
import type { LocalDate } from '@domain/dates/localDate';

import { DragStateContext, useDragControls } from './DragContext';

type DropTargetProps = { date: LocalDate };

/** Fills its parent during a drag that `date` accepts, and is outlined under the finger. */
export function DropTarget({ date }: DropTargetProps) {
  const drag = use(DragStateContext);
  return drag && <DropArea date={date} move={drag.move} isHovered={drag.hoveredDate === date} />;
}

type DropAreaProps = DropTargetProps & { move: PendingMove; isHovered: boolean };

function DropArea({ date, move, isHovered }: DropAreaProps) {
  const styles = useStyles();
  const today = useToday();
  const { registerTarget } = useDragControls();
  const canMove = useAppSelector((state) => selectCanMoveTo(state, move, date, today));
  if (!canMove) return null;
  return (
    <View
      ref={(view) => (view ? registerTarget(date, view) : undefined)}
      testID={`drop-target-${date}`}
      collapsable={false}
      style={[styles.area, isHovered && styles.hovered]}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  area: { position: 'absolute', inset: 0, borderRadius: radius.field, pointerEvents: 'none' },
  hovered: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
