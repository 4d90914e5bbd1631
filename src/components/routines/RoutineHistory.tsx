import { router } from 'expo-router';
import { View } from 'react-native';

import { selectRoutineLog } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useSetCheck } from '@/hooks/routines/useSetCheck';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Checkbox } from '@/shared/components/Checkbox';
import { ListRow } from '@/shared/components/ListRow';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import { findLastActiveDate, isCheckedOn } from '@domain/routines/routineLog';
import { getRoutineState, ROUTINE_STATE_LABELS } from '@domain/routines/routineState';

import { describeSchedule } from './describeSchedule';
import { RoutineStats } from './RoutineStats';

const STATE_TONES = { scheduled: 'event', ended: 'secondary' } as const;

type RoutineHistoryProps = { routineId: Id };

/** A card with a routine's state and history. One in progress can be checked for today. */
export function RoutineHistory({ routineId }: RoutineHistoryProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const log = useAppSelector((state) => selectRoutineLog(state, routineId));
  const color = useGoalColor(log?.goal.id ?? null);
  const setCheck = useSetCheck();
  if (!log) return null;

  const { routine, goal } = log;
  const routineState = getRoutineState(routine, goal, today);
  const hasStarted = findLastActiveDate(log, today) !== null;

  return (
    <Card variant="flush">
      <ListRow
        title={routine.title}
        meta={describeSchedule(log, today, today, weekStart)}
        leading={
          routineState === 'in_progress' && (
            <Checkbox
              shape="round"
              label={routine.title}
              color={color}
              isChecked={isCheckedOn(log, today)}
              onChange={(isChecked) => setCheck(routineId, today, isChecked)}
            />
          )
        }
        status={
          routineState !== 'in_progress' && (
            <Badge label={ROUTINE_STATE_LABELS[routineState]} tone={STATE_TONES[routineState]} />
          )
        }
        onPress={() => router.push(`/routines/${routineId}`)}
      />
      {hasStarted && (
        <View style={styles.stats}>
          <RoutineStats log={log} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  stats: { paddingHorizontal: spacing.md, paddingBottom: spacing.ms },
}));
