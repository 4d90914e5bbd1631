import { useState, type ReactElement } from 'react';

import { useToday } from '@/shared/clock';
import { CardList } from '@/shared/components/CardList';
import { weekColumnStyles } from '@/theme/weekColumns';
import type { Routine } from '@domain/records/types';
import {
  ROUTINE_STATE_LABELS,
  STATES_BY_RELEVANCE,
  type RoutineState,
} from '@domain/routines/routineState';

import { RoutineSheet } from './RoutineSheet';
import { RoutineWeekRow } from './RoutineWeekRow';
import type { SheetRequest } from './sheetRequest';
import { WeekPager } from './WeekPager';

type RoutineListProps = {
  routinesByState: Record<RoutineState, Routine[]>;
  /** Null shows a section for every state. */
  stateFilter: RoutineState | null;
  terms: readonly string[];
  empty: ReactElement;
};

export function RoutineList({ routinesByState, stateFilter, terms, empty }: RoutineListProps) {
  const [weeksBack, setWeeksBack] = useState({ scheduled: 0, in_progress: 0, ended: 0 });
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const today = useToday();

  const sections = (stateFilter ? [stateFilter] : STATES_BY_RELEVANCE).map((state) => ({
    key: state,
    heading: {
      title: ROUTINE_STATE_LABELS[state],
      trailing: state !== 'scheduled' && (
        <WeekPager
          weeksBack={weeksBack[state]}
          isEnded={state === 'ended'}
          onChange={(weekCount) => setWeeksBack({ ...weeksBack, [state]: weekCount })}
        />
      ),
    },
    items: routinesByState[state].map((routine) => ({ routine, state })),
  }));

  return (
    <>
      <CardList
        scrollResetKey={[stateFilter, ...terms].join()}
        sections={sections}
        getKey={({ routine }) => routine.id}
        renderItem={({ routine, state }) => (
          <RoutineWeekRow
            routine={routine}
            weeksBack={weeksBack[state]}
            terms={terms}
            onOpenMenu={(routineId) => setSheet({ kind: 'menu', routineId, date: today })}
          />
        )}
        rowStyle={weekColumnStyles.card}
        empty={empty}
      />
      {sheet && <RoutineSheet request={sheet} onChange={setSheet} />}
    </>
  );
}
