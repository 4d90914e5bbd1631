import { View } from 'react-native';

import { useDayGroups } from '@/hooks/routines/useDayGroups';
import { Text } from '@/shared/components/Text';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import { sumBy } from '@domain/collections';
import type { LocalDate } from '@domain/dates/localDate';

import { NoRoutinesPrompt } from './NoRoutinesPrompt';
import { RoutineRows } from './RoutineRows';
import { RoutinesSection } from './RoutinesSection';
import { useVisibleRowCount } from './useVisibleRowCount';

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
  const { groups, freezeGroups } = useDayGroups(date);
  const isWide = useIsWideWindow();
  const visibleRowCount = useVisibleRowCount();
  const visibleGroups = GROUPS.filter(({ key }) => groups[key].length > 0);
  const countRowsBefore = (groupIndex: number) =>
    sumBy(visibleGroups.slice(0, groupIndex), ({ key }) => groups[key].length);
  const rowCount = countRowsBefore(visibleGroups.length);
  const hasBreadcrumbs = isWide || rowCount <= MAX_TALL_ROW_COUNT;

  return (
    <RoutinesSection isEmpty={rowCount === 0}>
      {rowCount === 0 && <NoRoutinesPrompt />}
      <View style={styles.groups}>
        {visibleGroups.map(({ key, label }, index) => (
          <View key={key} role="group" aria-label={label} style={styles.group}>
            {key !== 'due' && (
              <Text variant="label" tone="success" headingLevel={3}>
                {label}
              </Text>
            )}
            <RoutineRows
              routineIds={groups[key]}
              date={date}
              urgentRowCount={Math.max(visibleRowCount - countRowsBefore(index), 0)}
              hasBreadcrumbs={hasBreadcrumbs}
              onToggle={freezeGroups}
            />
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
