import { useState } from 'react';
import { View } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { FilterChips } from '@/shared/components/FilterChips';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { formatAmount, formatDateRange, formatMonthYear } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { isInRange, type DateRange } from '@domain/dates/localDate';
import { listPeriodTotals } from '@domain/routines/dayAmounts';
import type { PeriodUnit } from '@domain/routines/frequency';
import type { RoutineLog } from '@domain/routines/routineLog';

const PAGE_SIZE = 4;

const UNIT_OPTIONS: { value: PeriodUnit; label: string }[] = [
  { value: 'week', label: 'By week' },
  { value: 'month', label: 'By month' },
];

type RoutineTotalsProps = { log: RoutineLog; color: string };

export function RoutineTotals({ log, color }: RoutineTotalsProps) {
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppSelector(selectWeekStart);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const totals = listPeriodTotals(log, { unit, maxCount }, today, weekStart);
  const oldestTotal = totals.at(-1);
  if (!oldestTotal) return null;

  const maxAmount = Math.max(...totals.map(({ amount }) => amount));

  function describePeriod(period: DateRange): string {
    if (isInRange(today, period)) return `This ${unit}`;
    return unit === 'month'
      ? formatMonthYear(period.start)
      : formatDateRange(period.start, period.end, today);
  }

  return (
    <Section title="Totals">
      <Card style={styles.card}>
        <FilterChips
          layout="wrap"
          label="Totals"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
        />
        {totals.map(({ period, amount }) => (
          <View key={period.start} style={styles.total}>
            <View style={styles.labels}>
              <Text variant="detail" tone="secondary">
                {describePeriod(period)}
              </Text>
              <Text variant="label">{formatAmount(amount, log.routine.unit)}</Text>
            </View>
            <ProgressBar
              label={`${describePeriod(period)}, against the best ${unit} shown`}
              progress={amount === 0 ? 0 : amount / maxAmount}
              color={color}
            />
          </View>
        ))}
        {oldestTotal.period.start > log.activeRange.start && (
          <TextButton
            label={`Earlier ${unit}s`}
            size="small"
            tone="secondary"
            onPress={() => setMaxCount(maxCount + 2 * PAGE_SIZE)}
            style={styles.moreButton}
          />
        )}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.ms, paddingTop: spacing.sm },
  total: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  moreButton: { marginTop: -spacing.xs, marginBottom: -spacing.ms },
}));
