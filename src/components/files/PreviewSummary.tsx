import FileText from '@lucide/icons/icons/file-text';
import { View } from 'react-native';

import type { Preview } from '@/hooks/files/useImport';
import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Stat } from '@/shared/components/Stat';
import { formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import type { PlanGroups } from '@domain/files/planGroups';
import type { ImportAnswers, ImportFormat } from '@domain/files/types';
import { describeRecords } from '@domain/records/labels';

import { PreviewQuestions } from './PreviewQuestions';

const FORMAT_LABELS: Record<ImportFormat, string> = {
  icalendar: 'Calendar',
  todoist: 'Todoist export',
  ticktick: 'TickTick backup',
  spreadsheet: 'Spreadsheet',
  eventTable: 'Calendar table',
  loop: 'Loop Habit Tracker export',
  daylio: 'Daylio export',
  backup: 'Waylight backup',
};

type PreviewSummaryProps = {
  preview: Preview;
  groups: PlanGroups;
  onAnswer: (changes: Partial<ImportAnswers>) => void;
};

export function PreviewSummary({ preview, groups, onAnswer }: PreviewSummaryProps) {
  const styles = useStyles();
  const { format, notices } = preview.plan;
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
          picture={<IconCircle icon={FileText} />}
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
      <PreviewQuestions preview={preview} onAnswer={onAnswer} />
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
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  count: { flex: 1 },
}));
