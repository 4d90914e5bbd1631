import Pencil from '@lucide/icons/icons/pencil';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useBreadcrumb } from '@/components/routines/Breadcrumb';
import { EarlierFrequencies } from '@/components/routines/page/EarlierFrequencies';
import { RoutineActions } from '@/components/routines/page/RoutineActions';
import { RoutineFigures } from '@/components/routines/page/RoutineFigures';
import { RoutineFindings } from '@/components/routines/page/RoutineFindings';
import { RoutineMonth } from '@/components/routines/page/RoutineMonth';
import { RoutineNotes } from '@/components/routines/page/RoutineNotes';
import { RoutineTotals } from '@/components/routines/page/RoutineTotals';
import { RoutineSheet } from '@/components/routines/RoutineSheet';
import type { SheetRequest } from '@/components/routines/sheetRequest';
import { selectRoutineLog } from '@/db/selectors/routines';
import { useGoalColor } from '@/hooks/goals/useGoalColor';
import { useAppSelector } from '@/hooks/store';
import { useLeaveWhenDeleted } from '@/hooks/useLeaveWhenDeleted';
import { useToday } from '@/shared/clock';
import { IconButton } from '@/shared/components/IconButton';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { isValidDate, type LocalDate } from '@domain/dates/localDate';
import type { RoutineLog } from '@domain/routines/routineLog';
import { getRoutineState } from '@domain/routines/routineState';

/** The `date` parameter opens that day. */
export function RoutineScreen() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  const log = useAppSelector((state) => selectRoutineLog(state, id));
  const wasDeleted = useLeaveWhenDeleted('routines', id, '/routines');

  if (wasDeleted) return null;
  if (!log) return <NotFound subject="routine" />;
  return (
    <RoutinePage key={id} log={log} initialDate={date && isValidDate(date) ? date : undefined} />
  );
}

type RoutinePageProps = { log: RoutineLog; initialDate?: LocalDate };

function RoutinePage({ log, initialDate }: RoutinePageProps) {
  const { routine, goal } = log;
  const today = useToday();
  const color = useGoalColor(goal.id);
  const breadcrumb = useBreadcrumb(goal);
  const [sheet, setSheet] = useState<SheetRequest | null>(
    initialDate ? { kind: 'day', routineId: routine.id, date: initialDate } : null,
  );
  const openEditor = () => router.push(`/routines/${routine.id}/edit`);

  return (
    <Screen
      title={routine.title}
      header={
        <TitleBar
          title={routine.title}
          subtitle={breadcrumb}
          subtitleColor={color}
          fallbackHref="/routines"
          trailing={<IconButton icon={Pencil} label="Edit routine" onPress={openEditor} />}
        />
      }
    >
      <RoutineFigures log={log} color={color} />
      {getRoutineState(routine, goal, today) !== 'ended' && (
        <RoutineActions log={log} onOpenSheet={setSheet} />
      )}
      <RoutineMonth log={log} color={color} initialDate={initialDate} onOpenSheet={setSheet} />
      {routine.daily_amount !== null && <RoutineTotals log={log} color={color} />}
      <RoutineFindings log={log} color={color} />
      <RoutineNotes log={log} onOpenSheet={setSheet} />
      <EarlierFrequencies log={log} />
      {sheet && <RoutineSheet request={sheet} onChange={setSheet} />}
    </Screen>
  );
}
