import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import CalendarRange from '@lucide/icons/icons/calendar-range';
import Coffee from '@lucide/icons/icons/coffee';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Plus from '@lucide/icons/icons/plus';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { BreakSheet } from '@/components/breaks/BreakSheet';
import { GoalFilterButton } from '@/components/routines/GoalFilterButton';
import { RoutineList } from '@/components/routines/RoutineList';
import { RoutineListEmpty } from '@/components/routines/RoutineListEmpty';
import { selectRoutineEntries } from '@/db/selectors/routines';
import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { FilterChips } from '@/shared/components/FilterChips';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { TitleBar } from '@/shared/components/TitleBar';
import { BarScope } from '@/theme/BarScope';
import { createStyles } from '@/theme/createStyles';
import { sumBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { filterRoutinesByState } from '@domain/routines/routineFilter';
import {
  ROUTINE_STATE_LABELS,
  ROUTINE_STATES,
  type RoutineState,
} from '@domain/routines/routineState';
import { parseSearchTerms } from '@domain/text/search';

/** The routines that match `query` and `goalId`. */
function useRoutineList(query: string, goalId: Id | null) {
  const today = useToday();
  const entries = useAppSelector(selectRoutineEntries);
  // Not deferred: FlashList drops layouts while rendering, so its render must not be interruptible.
  const terms = parseSearchTerms(query);
  return { terms, routinesByState: filterRoutinesByState(entries, { terms, goalId }, today) };
}

export function RoutinesScreen() {
  const styles = useStyles();
  const params = useLocalSearchParams<{ goalId?: string }>();
  const goal = useAppSelector((state) => selectRow(state, 'goals', params.goalId));
  const goalId = goal?.id ?? null;
  const [query, setQuery] = useState('');
  const [stateFilter, setStateFilter] = useState<RoutineState | null>(null);
  const [sheet, setSheet] = useState<'menu' | 'break' | null>(null);
  const { terms, routinesByState } = useRoutineList(query, goalId);

  const stateOptions = ROUTINE_STATES.map((state) => ({
    value: state,
    label: ROUTINE_STATE_LABELS[state],
    count: routinesByState[state].length,
  }));
  const allOption = { value: null, label: 'All', count: sumBy(stateOptions, ({ count }) => count) };

  const addRoutine = () => router.push(goalId ? `/routines/new?goalId=${goalId}` : '/routines/new');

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
        <GoalFilterButton
          goalId={goalId}
          onChange={(id) => router.setParams({ goalId: id ?? undefined })}
        />
        <IconButton icon={Ellipsis} label="Breaks and order" onPress={() => setSheet('menu')} />
      </View>
      <BarScope>
        <FilterChips
          label="Show routines"
          options={[allOption, ...stateOptions]}
          value={stateFilter}
          onChange={setStateFilter}
        />
      </BarScope>
      <RoutineList
        routinesByState={routinesByState}
        stateFilter={stateFilter}
        terms={terms}
        empty={
          <RoutineListEmpty
            stateFilter={stateFilter}
            isSearching={terms.length > 0}
            onAdd={addRoutine}
          />
        }
      />
      {sheet === 'menu' && (
        <MenuSheet
          title="All routines"
          items={[
            { label: 'Take a break', icon: Coffee, onPress: () => setSheet('break') },
            {
              label: 'See your breaks',
              icon: CalendarRange,
              onPress: () => router.push('/breaks'),
            },
            {
              label: 'Reorder routines',
              icon: ArrowUpDown,
              onPress: () => router.push('/routines/order'),
            },
          ]}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'break' && <BreakSheet onClose={() => setSheet(null)} />}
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
