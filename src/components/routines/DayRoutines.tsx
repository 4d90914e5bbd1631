import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { View } from 'react-native';

import { selectDayGroups, selectSharedBreaks } from '@/db/selectors/routines';
import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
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

const GROUPS: DayGroup[] = ['due', 'week', 'month', 'break'];

type DayRoutinesProps = {
  date: LocalDate;
  /** The routines that the screen lists elsewhere. */
  excludedIds?: readonly Id[];
};

/** The Routines section of a day: what is due, the quotas that are already met, and breaks. */
export function DayRoutines({ date, excludedIds = [] }: DayRoutinesProps) {
  const styles = useStyles();
  const today = useToday();
  const liveGroups = useAppSelector((state) => selectDayGroups(state, date, today), dequal);
  const groups = useLingeringRows(liveGroups, date);
  const isWide = useIsWideWindow();
  const weekStart = useAppSelector(selectWeekStart);
  const isBreakOn = useAppSelector(
    (state) => date === today && selectSharedBreaks(state, date).length > 0,
  );
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const visibleGroups = GROUPS.map((key) => ({
    key,
    label: describeDayGroup(key, date, today, weekStart),
    routineIds: groups[key].filter((id) => !excludedIds.includes(id)),
  })).filter(({ key, routineIds }) => routineIds.length > 0 || (key === 'break' && isBreakOn));
  const rowCount = sumBy(visibleGroups, ({ routineIds }) => routineIds.length);
  const hasBreadcrumbs = isWide || rowCount <= MAX_TALL_ROW_COUNT;

  return (
    <RoutinesSection isEmpty={rowCount === 0}>
      {visibleGroups.length === 0 && <NoRoutinesPrompt />}
      <View style={styles.groups}>
        {visibleGroups.map(({ key, label, routineIds }) => (
          <View key={key} role="group" aria-label={label} style={styles.group}>
            {key !== 'due' && (
              <Text variant="label" tone={key === 'break' ? 'muted' : 'success'} headingLevel={3}>
                {label}
              </Text>
            )}
            {key === 'break' ? (
              <DayBreaks date={date} routineIds={routineIds} onOpenSheet={setSheet} />
            ) : (
              <Card variant="list">
                {routineIds.map((routineId) => (
                  <RoutineRow
                    key={routineId}
                    routineId={routineId}
                    date={date}
                    hasBreadcrumb={hasBreadcrumbs}
                    onOpenSheet={setSheet}
                  />
                ))}
              </Card>
            )}
          </View>
        ))}
      </View>
      {sheet && <RoutineSheet request={sheet} onChange={setSheet} />}
    </RoutinesSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm },
}));
