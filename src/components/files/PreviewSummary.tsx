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
import type { DateOrder, ImportAnswers, ImportFormat } from '@domain/files/types';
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
  onAnswer: (changes: Partial<ImportAnswers>) => void;
};

export function PreviewSummary({ preview, groups, onAnswer }: PreviewSummaryProps) {
  const styles = useStyles();
  const { format, items, notices, ambiguousDate } = preview.plan;
  const conflicts = items.filter(({ isConflict }) => isConflict);
  const counts = [
    { label: 'to add', count: groups.added.length + groups.adapted.length },
    { label: 'to change', count: groups.changed.length + groups.removed.length },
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
            value={preview.answers.dateOrder}
            onChange={(dateOrder) => dateOrder && onAnswer({ dateOrder })}
          />
        </Card>
      )}
      {conflicts.length > 0 && (
        <Card style={styles.question}>
          <Text variant="heading" headingLevel={2}>
            Which version should stay?
          </Text>
          <Text variant="detail" tone="secondary">
            Waylight and this file disagree about {describeRecords(conflicts)}.
          </Text>
          <FilterChips
            label="Version to keep"
            layout="wrap"
            options={[
              { value: 'mine', label: 'Keep mine' },
              { value: 'file', label: 'Use the file’s' },
            ]}
            value={preview.answers.prefersFile ? 'file' : 'mine'}
            onChange={(version) => onAnswer({ prefersFile: version === 'file' })}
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
