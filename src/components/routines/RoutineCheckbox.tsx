import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useToday } from '@/shared/clock';
import { Checkbox } from '@/shared/components/Checkbox';
import { useHoldRows } from '@/shared/lingeringRows';
import type { LocalDate } from '@domain/dates/localDate';
import { getAmountShare } from '@domain/routines/dayAmounts';
import { canCheckOn, isCheckedOn, type RoutineLog } from '@domain/routines/routineLog';

type RoutineCheckboxProps = {
  log: RoutineLog;
  date: LocalDate;
  color: string;
};

export function RoutineCheckbox({ log, date, color }: RoutineCheckboxProps) {
  const today = useToday();
  const setCheck = useSetCheck();
  const holdRows = useHoldRows();

  function handleChange(isChecked: boolean) {
    holdRows();
    setCheck(log.routine.id, date, isChecked);
  }

  return (
    <Checkbox
      shape="round"
      label={log.routine.title}
      color={color}
      isChecked={isCheckedOn(log, date)}
      progress={getAmountShare(log, date)}
      disabled={!canCheckOn(log, date, today)}
      onChange={handleChange}
    />
  );
}
