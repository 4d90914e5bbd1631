import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useToday } from '@/shared/clock';
import { Checkbox } from '@/shared/components/Checkbox';
import { useOptimisticToggle } from '@/shared/useOptimisticToggle';
import type { LocalDate } from '@domain/dates/localDate';
import { canCheckOn } from '@domain/routines/checks';
import { isCheckedOn, type RoutineLog } from '@domain/routines/routineLog';

/** One frame, so that the check mark is painted before the counts and rings are recomputed. */
const COMMIT_DELAY_MS = 16;

type RoutineCheckboxProps = {
  log: RoutineLog;
  date: LocalDate;
  color: string;
  /** Called just before the check is added or removed. */
  onToggle?: (date: LocalDate) => void;
};

export function RoutineCheckbox({ log, date, color, onToggle }: RoutineCheckboxProps) {
  const today = useToday();
  const setCheck = useSetCheck();
  const { isChecked, setChecked } = useOptimisticToggle({
    itemKey: `${log.routine.id}/${date}`,
    isChecked: isCheckedOn(log, date),
    delayMs: COMMIT_DELAY_MS,
    onCommit: (nextIsChecked) => {
      onToggle?.(date);
      setCheck(log.routine.id, date, nextIsChecked);
    },
  });

  return (
    <Checkbox
      shape="round"
      label={log.routine.title}
      color={color}
      isChecked={isChecked}
      disabled={!canCheckOn(log, date, today)}
      onChange={setChecked}
    />
  );
}
