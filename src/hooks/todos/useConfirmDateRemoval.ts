import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { formatNumber } from '@/shared/format';
import { hasTimeOrRepeat, type TodoSchedule } from '@domain/todos/schedule';

/** "repeat", "time" or "repeat and time" */
function describeRemovedFields(schedules: readonly TodoSchedule[]): string {
  const hasRepeat = schedules.some(({ rrule }) => rrule !== null);
  const hasTime = schedules.some(({ due_time }) => due_time !== null);
  return [hasRepeat && 'repeat', hasTime && 'time'].filter(Boolean).join(' and ');
}

/** The returned function asks only if one of `schedules` would lose more than its due date. */
export function useConfirmDateRemoval() {
  const { confirm } = useDialog();

  return async (schedules: readonly TodoSchedule[]): Promise<boolean> => {
    const affectedCount = schedules.filter(hasTimeOrRepeat).length;
    if (affectedCount === 0) return true;

    const fields = describeRemovedFields(schedules);
    const subject =
      schedules.length === 1 ? 'this to-do' : `${formatNumber(affectedCount)} of these to-dos`;
    return confirm({
      title: `Remove the ${fields} too?`,
      message: `Without a date, ${subject} can’t keep the ${fields}.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
  };
}
