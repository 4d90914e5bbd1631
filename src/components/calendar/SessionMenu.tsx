import CalendarArrowUp from '@lucide/icons/icons/calendar-arrow-up';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import Check from '@lucide/icons/icons/check';
import Repeat from '@lucide/icons/icons/repeat';
import RotateCcw from '@lucide/icons/icons/rotate-ccw';
import { router } from 'expo-router';
import { use } from 'react';

import { selectRoutineLog } from '@/db/selectors/routines';
import { useSessionActions } from '@/hooks/calendar/useSessionActions';
import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import { formatWeekdayName } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { canPlanOn, type Session } from '@domain/calendar/sessions';
import { getWeekday, getWeekRange, listDates } from '@domain/dates/localDate';
import { canCheckOn } from '@domain/routines/routineLog';

type SessionMenuProps = { session: Session; onClose: () => void };

export function SessionMenu({ session, onClose }: SessionMenuProps) {
  const { routine, date, isPlanned, isChecked } = session;
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const setCheck = useSetCheck();
  const { planSession, unplanSession } = useSessionActions();
  const log = useAppSelector((state) => selectRoutineLog(state, routine.id));
  if (!log) return null;

  const checkItem: MenuItem = {
    label: isChecked ? 'Mark as not done' : 'Mark as done',
    icon: isChecked ? RotateCcw : Check,
    onPress: () => setCheck(routine.id, date, !isChecked),
  };
  const moveItems = listDates(getWeekRange(date, weekStart))
    .filter((day) => canPlanOn(log, day, today))
    .map((day) => ({
      label: `Move to ${formatWeekdayName(getWeekday(day))}`,
      icon: CalendarArrowUp,
      onPress: () => planSession(routine.id, date, day),
    }));
  const unplanItem: MenuItem = {
    label: 'Take off this day',
    icon: CalendarOff,
    onPress: () => unplanSession(routine.id, date),
  };

  return (
    <MenuSheet
      title={routine.title}
      items={[
        ...(canCheckOn(log, date, today) ? [checkItem] : []),
        ...(isPlanned && !isChecked ? [...moveItems, unplanItem] : []),
        {
          label: 'Open routine',
          icon: Repeat,
          onPress: () => router.push(`/routines/${routine.id}`),
        },
      ]}
      onClose={onClose}
    />
  );
}
