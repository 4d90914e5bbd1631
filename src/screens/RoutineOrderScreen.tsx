import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowDownToLine from '@lucide/icons/icons/arrow-down-to-line';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import ArrowUpToLine from '@lucide/icons/icons/arrow-up-to-line';
import { router } from 'expo-router';
import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { OrderRow, type OrderDrag } from '@/components/routines/OrderRow';
import { RoutineListEmpty } from '@/components/routines/RoutineListEmpty';
import { selectRoutineEntries } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { announceMessage } from '@/shared/announcements';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { MenuSheet } from '@/shared/components/sheet/MenuSheet';
import { TitleBar } from '@/shared/components/TitleBar';
import { compareRoutineOrder, reorderRoutine } from '@domain/routines/routineOrder';
import { getRoutineState } from '@domain/routines/routineState';

function listMoves(index: number, lastIndex: number) {
  return [
    { label: 'Move to top', icon: ArrowUpToLine, toIndex: 0 },
    { label: 'Move up', icon: ArrowUp, toIndex: Math.max(index - 1, 0) },
    { label: 'Move down', icon: ArrowDown, toIndex: Math.min(index + 1, lastIndex) },
    { label: 'Move to bottom', icon: ArrowDownToLine, toIndex: lastIndex },
  ].filter(({ toIndex }) => toIndex !== index);
}

export function RoutineOrderScreen() {
  const today = useToday();
  const commit = useCommit();
  const entries = useAppSelector(selectRoutineEntries)
    .filter(({ routine, goal }) => getRoutineState(routine, goal, today) !== 'ended')
    .sort(compareRoutineOrder);
  const routines = entries.map(({ routine }) => routine);
  const drag = useSharedValue<OrderDrag | null>(null);
  const [menu, setMenu] = useState<{ title: string; index: number } | null>(null);

  function moveRoutine(fromIndex: number, toIndex: number) {
    commit(reorderRoutine(routines, fromIndex, toIndex));
    drag.set(null);
    announceMessage(`Position ${toIndex + 1} of ${routines.length}`);
  }

  return (
    <Screen
      title="Reorder routines"
      header={
        <TitleBar
          title="Reorder routines"
          subtitle="Today lists them in this order"
          fallbackHref="/routines"
        />
      }
    >
      {entries.length === 0 ? (
        <RoutineListEmpty
          stateFilter="in_progress"
          isSearching={false}
          onAdd={() => router.push('/routines/new')}
        />
      ) : (
        <Card variant="list">
          {entries.map((entry, index) => (
            <OrderRow
              key={entry.routine.id}
              {...entry}
              index={index}
              rowCount={entries.length}
              drag={drag}
              onMove={moveRoutine}
              onOpenMenu={() => setMenu({ title: entry.routine.title, index })}
            />
          ))}
        </Card>
      )}
      {menu && (
        <MenuSheet
          title={menu.title}
          items={listMoves(menu.index, routines.length - 1).map(({ toIndex, ...item }) => ({
            ...item,
            onPress: () => moveRoutine(menu.index, toIndex),
          }))}
          onClose={() => setMenu(null)}
        />
      )}
    </Screen>
  );
}
