import Minus from '@lucide/icons/icons/minus';
import Plus from '@lucide/icons/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useAmountSteps } from '@/hooks/routines/useSetCheck';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { useReportViewChange } from '@/shared/doubleTap/DoubleTapGuard';
import { formatAmount } from '@/shared/format';
import { useHoldRows } from '@/shared/lingeringRows';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { listSteps } from '@domain/routines/dayAmounts';
import { canCheckOn, type RoutineLog } from '@domain/routines/routineLog';

import type { OpenSheet } from './sheetRequest';

type StepButtonsProps = { log: RoutineLog; date: LocalDate; step: number; onOpenSheet: OpenSheet };

/** A button that logs `step`, and one that removes the last step while `date` has any. */
export function StepButtons({ log, date, step, onOpenSheet }: StepButtonsProps) {
  const { id: routineId, title } = log.routine;
  const today = useToday();
  const { addStep, removeStep } = useAmountSteps(routineId, date);
  const holdRows = useHoldRows();
  const reportViewChange = useReportViewChange();
  const loggedSteps = listSteps(log, date);
  const lastStep = loggedSteps.at(-1);

  function handleAdd() {
    holdRows();
    addStep();
  }

  function handleRemove() {
    if (loggedSteps.length === 1) reportViewChange();
    holdRows();
    removeStep();
  }

  return (
    <View style={styles.row}>
      {lastStep && (
        <View style={styles.remove}>
          <IconButton
            icon={Minus}
            label={`Take ${formatAmount(lastStep.amount)} from ${title}`}
            variant="plain"
            haptic="selection"
            onPress={handleRemove}
          />
        </View>
      )}
      <IconButton
        icon={Plus}
        label={`Add ${formatAmount(step)} to ${title}`}
        haptic="impact"
        disabled={!canCheckOn(log, date, today)}
        onPress={handleAdd}
        onLongPress={() => onOpenSheet({ kind: 'day', routineId, date, focus: 'amount' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  remove: { marginLeft: -spacing.sm },
});
