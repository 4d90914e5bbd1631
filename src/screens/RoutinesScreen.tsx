import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { GoalFilterButton } from '@/components/routines/GoalFilterButton';
import { RoutineListEmpty } from '@/components/routines/RoutineListEmpty';
import { RoutineMenu } from '@/components/routines/RoutineMenu';
import { RoutineWeekRow } from '@/components/routines/RoutineWeekRow';
import { WeekPager } from '@/components/routines/WeekPager';
import { useRoutineList } from '@/hooks/routines/useRoutineList';
import { CardList } from '@/shared/components/CardList';
import { FilterChips } from '@/shared/components/FilterChips';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { TitleBar } from '@/shared/components/TitleBar';
import { createStyles } from '@/theme/createStyles';
import type { Id } from '@domain/records/ids';
import {
  ROUTINE_STATE_LABELS,
  ROUTINE_STATES,
  type RoutineState,
} from '@domain/routines/routineState';

export function RoutinesScreen() {
  const styles = useStyles();
  const {
    goal,
    setGoalId,
    query,
    setQuery,
    terms,
    routineState,
    setRoutineState,
    routinesByState,
  } = useRoutineList();
  const [weeksBack, setWeeksBack] = useState(0);
  const [menuRoutineId, setMenuRoutineId] = useState<Id | null>(null);
  const routines = routinesByState[routineState];

  const addRoutine = () => router.push(goal ? `/routines/new?goalId=${goal.id}` : '/routines/new');

  function selectState(state: RoutineState) {
    setRoutineState(state);
    setWeeksBack(0);
  }

  return (
    <Screen
      title="Routines"
      isScrollable={false}
      header={
        <TitleBar
          title="Routines"
          subtitle={goal?.title}
          fallbackHref="/info"
          trailing={<IconButton icon={Plus} label="Add routine" onPress={addRoutine} />}
        />
      }
    >
      <View style={styles.searchRow}>
        <SearchField
          label="Search routines"
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
        <GoalFilterButton goalId={goal?.id ?? null} onChange={setGoalId} />
      </View>
      <FilterChips
        label="Show routines"
        options={ROUTINE_STATES.map((state) => ({
          value: state,
          label: ROUTINE_STATE_LABELS[state],
          count: routinesByState[state].length,
        }))}
        value={routineState}
        onChange={selectState}
      />
      {routineState !== 'scheduled' && routines.length > 0 && (
        <WeekPager
          weeksBack={weeksBack}
          isEnded={routineState === 'ended'}
          onChange={setWeeksBack}
        />
      )}
      <CardList
        key={routineState}
        sections={[{ key: routineState, items: routines }]}
        getKey={(routine) => routine.id}
        renderItem={(routine) => (
          <RoutineWeekRow
            routine={routine}
            weeksBack={weeksBack}
            terms={terms}
            onOpenMenu={setMenuRoutineId}
          />
        )}
        empty={
          <RoutineListEmpty
            routineState={routineState}
            isSearching={terms.length > 0}
            onAdd={addRoutine}
          />
        }
      />
      {menuRoutineId !== null && (
        <RoutineMenu routineId={menuRoutineId} onClose={() => setMenuRoutineId(null)} />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  search: { flex: 1 },
}));
