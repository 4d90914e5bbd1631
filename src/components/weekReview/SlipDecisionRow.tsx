import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLastCheck } from '@/components/followThrough/messages';
import { useToday } from '@/shared/clock';
import { FilterChips, type ChipOption } from '@/shared/components/FilterChips';
import { Text } from '@/shared/components/Text';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import { listEasierFrequencies } from '@domain/followThrough/slips';
import type { SlipDecision } from '@domain/followThrough/weekReview';
import { describeFrequency } from '@domain/routines/frequency';
import type { RoutineLog } from '@domain/routines/routineLog';

type SlipDecisionRowProps = {
  log: RoutineLog;
  value: SlipDecision;
  onChange: (decision: SlipDecision) => void;
};

export function SlipDecisionRow({ log, value, onChange }: SlipDecisionRowProps) {
  const today = useToday();
  const weekStart = use(WeekStartContext);
  const [easierFrequency] = listEasierFrequencies(log.routine);
  const easeOptions: ChipOption<SlipDecision>[] = easierFrequency
    ? [{ value: 'ease', label: describeFrequency(easierFrequency, weekStart) }]
    : [];

  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{describeLastCheck(log, today)}</Text>
      <Text variant="detail" tone="secondary">
        {describeFrequency(log.routine, weekStart)}
      </Text>
      <FilterChips
        layout="wrap"
        label={log.routine.title}
        options={[
          { value: 'keep', label: 'Keep going' },
          ...easeOptions,
          { value: 'break', label: 'A week off' },
          { value: 'end', label: 'End it' },
        ]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
});
