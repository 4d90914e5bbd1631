import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { selectDayGroups } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Text } from '@/shared/components/Text';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import { sumBy } from '@domain/collections';
import type { LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { describeDayGroup, type DayGroup } from '@domain/routines/dayGroups';

import { DayBreaks } from './DayBreaks';
import { NoRoutinesPrompt } from './NoRoutinesPrompt';
import { RoutineRow } from './RoutineRow';
import { RoutineSheet } from './RoutineSheet';
import { RoutinesSection } from './RoutinesSection';
import type { SheetRequest } from './sheetRequest';

/** On a phone the breadcrumb takes a line of its own, which only a short list has room for. */
const MAX_TALL_ROW_COUNT = 3;

/** This many rows fill what is left of a phone's window on Today. */
export const INITIAL_ROW_COUNT = 6;

const GROUPS: DayGroup[] = ['due', 'week', 'month', 'break'];

type DayRoutinesProps = {
  date: LocalDate;
  /** The routines that the screen lists elsewhere. */
  excludedIds?: readonly Id[];
  /** For use inside a vertical `FlatList`, whose scroll offset then decides which rows mount. */
  isVirtualized?: boolean;
};

/** The Routines section of a day: what is due, the quotas that are already met, and breaks. */
export function DayRoutines({ date, excludedIds = [], isVirtualized = false }: DayRoutinesProps) {
  const styles = useStyles();
  const today = useToday();
  const liveGroups = useAppSelector((state) => selectDayGroups(state, date, today), dequal);
  const groups = useLingeringRows(liveGroups, date);
  const isWide = useIsWideWindow();
  const weekStart = useAppSelector(selectWeekStart);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const visibleGroups = GROUPS.map((key) => ({
    key,
    label: describeDayGroup(key, date, today, weekStart),
    routineIds: groups[key].filter((id) => !excludedIds.includes(id)),
  })).filter(({ routineIds }) => routineIds.length > 0);
  const rowCount = sumBy(visibleGroups, ({ routineIds }) => routineIds.length);
  const hasBreadcrumbs = isWide || rowCount <= MAX_TALL_ROW_COUNT;

  const renderRow = ({ item: routineId }: { item: Id }) => (
    <RoutineRow
      key={routineId}
      routineId={routineId}
      date={date}
      hasBreadcrumb={hasBreadcrumbs}
      onOpenSheet={setSheet}
    />
  );

  function renderGroup(key: DayGroup, routineIds: Id[]) {
    if (key === 'break') {
      return <DayBreaks date={date} routineIds={routineIds} onOpenSheet={setSheet} />;
    }
    if (!isVirtualized) {
      return <Card variant="list">{routineIds.map((item) => renderRow({ item }))}</Card>;
    }
    const isBelowWindow = key !== 'due' && groups.due.length >= INITIAL_ROW_COUNT;
    return (
      <Card variant="flush">
        <FlatList
          data={routineIds}
          keyExtractor={(routineId) => routineId}
          renderItem={renderRow}
          ItemSeparatorComponent={RowDivider}
          initialNumToRender={isBelowWindow ? 1 : INITIAL_ROW_COUNT}
        />
      </Card>
    );
  }

  return (
    <RoutinesSection isEmpty={rowCount === 0}>
      {rowCount === 0 && <NoRoutinesPrompt />}
      <View style={styles.groups}>
        {visibleGroups.map(({ key, label, routineIds }) => (
          <View key={key} role="group" aria-label={label} style={styles.group}>
            {key !== 'due' && (
              <Text variant="label" tone={key === 'break' ? 'muted' : 'success'} headingLevel={3}>
                {label}
              </Text>
            )}
            {renderGroup(key, routineIds)}
          </View>
        ))}
      </View>
      {sheet && <RoutineSheet request={sheet} onChange={setSheet} />}
    </RoutinesSection>
  );
}

function RowDivider() {
  return <Divider isInset />;
}

const useStyles = createStyles(({ spacing }) => ({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm },
}));
