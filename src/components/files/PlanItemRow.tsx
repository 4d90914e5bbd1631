import { View } from 'react-native';

import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatShortDate, formatTime, formatTimeRange } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { LocalDate } from '@domain/dates/localDate';
import type { PlanItem } from '@domain/files/types';
import { getRecordLabel } from '@domain/records/labels';
import { describeRule } from '@domain/recurrence/describe';

function describeSchedule(item: PlanItem, today: LocalDate): string {
  const { table, date, schedule, isDone, facts } = item;
  const { startTime, endTime, rrule } = schedule ?? {};
  const scheduleFacts = [
    isDone && 'Done',
    date && formatShortDate(date, today),
    startTime && (endTime ? formatTimeRange(startTime, endTime) : formatTime(startTime)),
    date && rrule && describeRule(rrule, date),
  ];
  return [getRecordLabel(table), ...(facts ?? scheduleFacts)].filter(Boolean).join(' · ');
}

type PlanItemRowProps = { item: PlanItem };

export function PlanItemRow({ item }: PlanItemRowProps) {
  const styles = useStyles();
  const today = useToday();
  const remarks = [item.reason, ...item.adaptations].filter(Boolean).join(' ');
  const meta = (
    <View style={styles.meta}>
      <Text variant="detail" tone="secondary">
        {describeSchedule(item, today)}
      </Text>
      {remarks !== '' && (
        <Text variant="detail" tone="accent">
          {remarks}
        </Text>
      )}
    </View>
  );
  return <ListRow title={item.title} meta={meta} />;
}

const useStyles = createStyles(({ spacing }) => ({ meta: { flex: 1, gap: spacing.xxs } }));
