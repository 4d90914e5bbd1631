import CircleStop from '@lucide/icons/icons/circle-stop';
import Pencil from '@lucide/icons/icons/pencil';
import Target from '@lucide/icons/icons/target';
import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';

import { selectRoutineLog } from '@/db/selectors/routines';
import { useDeleteRoutine } from '@/hooks/routines/useDeleteRoutine';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useToday } from '@/shared/clock';
import { MenuSheet, type MenuItem } from '@/shared/components/sheet/MenuSheet';
import type { Id } from '@domain/records/ids';
import { updateRow } from '@domain/records/mutations';
import { getImmediateEndDate } from '@domain/routines/endRoutine';
import { getRoutineState } from '@domain/routines/routineState';

type RoutineMenuProps = { routineId: Id; onClose: () => void };

export function RoutineMenu({ routineId, onClose }: RoutineMenuProps) {
  const today = useToday();
  const commit = useCommit();
  const deleteRoutine = useDeleteRoutine();
  const log = useAppSelector((state) => selectRoutineLog(state, routineId));
  if (!log) return null;

  const { routine, goal } = log;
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
  const items: MenuItem[] = [
    { label: 'Edit routine', icon: Pencil, onPress: () => router.push(`/routines/${routineId}`) },
    {
      label: 'Open its goal',
      detail: goal.title,
      icon: Target,
      onPress: () => router.push(`/goals/${goal.id}`),
    },
    ...(getRoutineState(routine, goal, today) === 'in_progress' ? [endItem] : []),
    {
      label: 'Delete routine',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteRoutine(routine),
    },
  ];

  return <MenuSheet title={routine.title} items={items} onClose={onClose} />;
}
