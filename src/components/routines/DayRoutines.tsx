import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { useDayGroups } from '@/hooks/routines/useDayGroups';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useIsFirstRender } from '@/shared/useIsFirstRender';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { createStyles } from '@/theme/createStyles';
import type { LocalDate } from '@domain/dates/localDate';

import { NoRoutinesPrompt } from './NoRoutinesPrompt';
import { RoutineRow } from './RoutineRow';

const INITIAL_ROW_COUNT = 7;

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
  const rowLimit = useIsFirstRender() ? INITIAL_ROW_COUNT : undefined;
  const isWide = useIsWideWindow();
  const visibleGroups = GROUPS.filter(({ key }) => groups[key].length > 0);

  return (
    <Section
      title="Routines"
      action={{
        label: 'Add',
        'aria-label': 'Add routine',
        icon: Plus,
        onPress: () => router.push('/routines/new'),
      }}
    >
      {visibleGroups.length === 0 && <NoRoutinesPrompt />}
      <View style={styles.groups}>
        {visibleGroups.map(({ key, label }) => (
          <View key={key} role="group" aria-label={label} style={styles.group}>
            {key !== 'due' && (
              <Text variant="label" tone="success" headingLevel={3}>
                {label}
              </Text>
            )}
            <Card variant="list">
              {groups[key].slice(0, rowLimit).map((routineId) => (
                <RoutineRow
                  key={routineId}
                  routineId={routineId}
                  date={date}
                  hasBreadcrumb={isWide}
                  onToggle={freezeGroups}
                />
              ))}
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  groups: { gap: spacing.md },
  group: { gap: spacing.sm },
}));
