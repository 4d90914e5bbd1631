import Coffee from '@lucide/icons/icons/coffee';
import Feather from '@lucide/icons/icons/feather';
import SkipForward from '@lucide/icons/icons/skip-forward';
import { StyleSheet } from 'react-native';

import { useBreakActions } from '@/hooks/routines/useBreakActions';
import { useToday } from '@/shared/clock';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { spacing } from '@/theme/tokens';
import { canSkipOn, listSkips } from '@domain/routines/breaks';
import { canCheckOn, type RoutineLog } from '@domain/routines/routineLog';

import type { OpenSheet } from '../sheetRequest';

type RoutineActionsProps = { log: RoutineLog; onOpenSheet: OpenSheet };

export function RoutineActions({ log, onOpenSheet }: RoutineActionsProps) {
  const today = useToday();
  const { skipDay, unskipDay } = useBreakActions();
  const routineId = log.routine.id;
  const isSkipped = listSkips(log, today).length > 0;

  return (
    <ChipRow layout="wrap" style={styles.row}>
      {(isSkipped || canSkipOn(log, today)) && (
        <Chip
          label={isSkipped ? 'Unskip today' : 'Skip today'}
          icon={SkipForward}
          isSelected={isSkipped}
          onPress={() => (isSkipped ? unskipDay(log, today) : skipDay(log, today))}
        />
      )}
      <Chip
        label="Take a break"
        icon={Coffee}
        onPress={() => onOpenSheet({ kind: 'break', routineId })}
      />
      {canCheckOn(log, today, today) && (
        <Chip
          label="Note"
          icon={Feather}
          onPress={() => onOpenSheet({ kind: 'day', routineId, date: today, focus: 'note' })}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm } });
