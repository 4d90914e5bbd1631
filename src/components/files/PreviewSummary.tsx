import FileText from '@lucide/icons/icons/file-text';
import { View } from 'react-native';

import type { Preview } from '@/hooks/files/useImport';
import { Card } from '@/shared/components/Card';
import { FilterChips } from '@/shared/components/FilterChips';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatFullDate, formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { PlanGroups } from '@domain/files/planGroups';
import type { DateOrder, ImportFormat } from '@domain/files/types';
import { describeRecords } from '@domain/records/labels';

const FORMAT_LABELS: Record<ImportFormat, string> = {
  icalendar: 'Calendar',
  todoist: 'Todoist export',
  ticktick: 'TickTick backup',
  spreadsheet: 'Spreadsheet',
  backup: 'Waylight backup',
};

type PreviewSummaryProps = {
  preview: Preview;
  groups: PlanGroups;
  onChooseDateOrder: (dateOrder: DateOrder) => void;
};

export function PreviewSummary({ preview, groups, onChooseDateOrder }: PreviewSummaryProps) {
  const styles = useStyles();
  const { format, notices, ambiguousDate } = preview.plan;
  const counts = [
    { label: 'to add', count: groups.added.length + groups.adapted.length },
    { label: 'to change', count: groups.changed.length },
    { label: 'left out', count: groups.skipped.length },
  ];
  return (
    <View style={styles.summary}>
      <Card variant="list">
        <ListRow
          title={preview.file.name}
          meta={FORMAT_LABELS[format]}
          prefix={<IconCircle icon={FileText} />}
        />
        <View style={styles.counts}>
          {counts.map(({ label, count }) => (
            <Stat
              key={label}
              label={label}
              value={formatNumber(count)}
              tone={count > 0 ? 'text' : 'muted'}
              align="center"
              style={styles.count}
            />
          ))}
        </View>
      </Card>
      {ambiguousDate && (
        <Card isHighlighted style={styles.question}>
          <Text variant="heading" headingLevel={2}>
            Which date is {ambiguousDate.text}?
          </Text>
          <Text variant="detail" tone="secondary">
            The other dates are read the same way round.
          </Text>
          <FilterChips<DateOrder | null>
            label="Day or month first"
            layout="wrap"
            options={[
              { value: 'dayFirst', label: formatFullDate(ambiguousDate.dayFirst) },
              { value: 'monthFirst', label: formatFullDate(ambiguousDate.monthFirst) },
            ]}
            value={preview.dateOrder}
            onChange={(dateOrder) => dateOrder && onChooseDateOrder(dateOrder)}
          />
        </Card>
      )}
      {format === 'backup' && groups.added.length > 0 && (
        <Notice message={`To add: ${describeRecords(groups.added)}.`} />
      )}
      {groups.unchanged.length > 0 && (
        <Notice variant="success" message={`Already here: ${describeRecords(groups.unchanged)}.`} />
      )}
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { gap: spacing.ms },
  counts: { flexDirection: 'row', padding: spacing.ms },
  count: { flex: 1 },
  question: { gap: spacing.xs },
}));
