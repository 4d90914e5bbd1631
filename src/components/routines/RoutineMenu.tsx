import CircleStop from '@lucide/icons/icons/circle-stop';
import Coffee from '@lucide/icons/icons/coffee';
import Feather from '@lucide/icons/icons/feather';
import Pencil from '@lucide/icons/icons/pencil';
import SkipForward from '@lucide/icons/icons/skip-forward';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';

import { useBreakActions } from '@/hooks/routines/useBreakActions';
import { useDeleteRoutine } from '@/hooks/routines/useDeleteRoutine';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { LocalDate } from '@domain/dates/localDate';
import { updateRow } from '@domain/records/mutations';
import { canSkipOn } from '@domain/routines/breaks';
import { getImmediateEndDate } from '@domain/routines/endRoutine';
import { canCheckOn, type RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';

import type { OpenSheet } from './sheetRequest';

type RoutineMenuProps = {
  log: RoutineLog;
  /** The day that a skip, an amount or a note applies to. */
  date: LocalDate;
  onOpenSheet: OpenSheet;
  onClose: () => void;
};

export function RoutineMenu({ log, date, onOpenSheet, onClose }: RoutineMenuProps) {
  const today = useToday();
  const commit = useCommit();
  const deleteRoutine = useDeleteRoutine();
  const { skipDay } = useBreakActions();

  const { routine, goal } = log;
  const routineId = routine.id;
  const state = getRoutineState(routine, goal, today);
  const endDate = getImmediateEndDate(log, today);
  const endItem: MenuItem = {
    label: 'End routine',
    detail: 'Stops it and keeps its history.',
    icon: CircleStop,
    onPress: () =>
      commit([updateRow('routines', routineId, { end_date: endDate })], {
        undoMessage: endDate === today ? 'Today is its last day' : 'Routine ended',
      }),
  };
  const items: (MenuItem | false)[] = [
    canSkipOn(log, date) && {
      label: date === today ? 'Skip today' : 'Skip this day',
      icon: SkipForward,
      onPress: () => skipDay(log, date),
    },
    state !== 'ended' && {
      label: 'Take a break',
      icon: Coffee,
      onPress: () => onOpenSheet({ kind: 'break', routineId }),
    },
    canCheckOn(log, date, today) && {
      label: routine.daily_amount === null ? 'Add a note' : 'Add an amount or a note',
      icon: Feather,
      onPress: () => onOpenSheet({ kind: 'day', routineId, date }),
    },
    {
      label: 'Edit routine',
      icon: Pencil,
      onPress: () => router.push(`/routines/${routineId}/edit`),
    },
    {
      label: 'Open its goal',
      detail: goal.title,
      icon: Target,
      onPress: () => router.push(`/goals/${goal.id}`),
    },
    state === 'in_progress' && endItem,
    {
      label: 'Delete routine',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteRoutine(routine),
    },
  ];

  return (
    <MenuSheet
      title={routine.title}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
