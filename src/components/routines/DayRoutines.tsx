import { dequal } from 'dequal/lite';
import { View } from 'react-native';

import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useLingeringRows } from '@/shared/lingeringRows';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import { sumBy } from '@domain/collections';
import type { LocalDate } from '@domain/dates/localDate';

import { NoRoutinesPrompt } from './NoRoutinesPrompt';
import { RoutineRow } from './RoutineRow';
import { RoutinesSection } from './RoutinesSection';

/** On a phone the breadcrumb takes a line of its own, which only a short list has room for. */
const MAX_TALL_ROW_COUNT = 3;

const GROUPS = [
  { key: 'due', label: 'Due routines' },
  { key: 'week', label: 'Done this week' },
  { key: 'month', label: 'Done this month' },
] as const;

type DayRoutinesProps = { date: LocalDate };

/** The Routines section of a day: what is due, then the quotas that are already met. */
export function DayRoutines({ date }: DayRoutinesProps) {
  const styles = useStyles();
  const today = useToday();
  const liveGroups = useAppSelector((state) => selectDayGroups(state, date, today), dequal);
  const groups = useLingeringRows(liveGroups, date);
  const isWide = useIsWideWindow();
  const visibleGroups = GROUPS.filter(({ key }) => groups[key].length > 0);
  const rowCount = sumBy(visibleGroups, ({ key }) => groups[key].length);
  const hasBreadcrumbs = isWide || rowCount <= MAX_TALL_ROW_COUNT;

  return (
    <RoutinesSection isEmpty={rowCount === 0}>
      {rowCount === 0 && <NoRoutinesPrompt />}
      <View style={styles.groups}>
        {visibleGroups.map(({ key, label }) => (
          <View key={key} role="group" aria-label={label} style={styles.group}>
            {key !== 'due' && (
              <Text variant="label" tone="success" headingLevel={3}>
                {label}
              </Text>
            )}
            <Card variant="list">
              {groups[key].map((routineId) => (
                <RoutineRow
                  key={routineId}
                  routineId={routineId}
                  date={date}
                  hasBreadcrumb={hasBreadcrumbs}
                />
              ))}
            </Card>
          </View>
        ))}
      </View>
    </RoutinesSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm },
}));
