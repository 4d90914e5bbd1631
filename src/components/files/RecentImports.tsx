import Undo2 from '@lucide/icons/icons/undo-2';

import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import { formatRelativeDay, formatTime } from '@/shared/format';
import { toLocalDate, toLocalTime } from '@domain/dates/instant';
import type { LocalDate } from '@domain/dates/localDate';
import { listRecentImports, type ImportLog } from '@domain/files/importLog';
import type { Id } from '@domain/records/ids';

function describeImport({ created_at, summary }: ImportLog, today: LocalDate): string {
  const day = formatRelativeDay(toLocalDate(created_at), today);
  return `${day}, ${formatTime(toLocalTime(created_at))} · ${summary}`;
}

type RecentImportsProps = { onUndo: (importId: Id) => void };

export function RecentImports({ onUndo }: RecentImportsProps) {
  const today = useToday();
  const { confirm } = useDialog();
  const logs = useAppSelector((state) => selectRows(state, 'import_logs'));
  const recentImports = listRecentImports(logs, today);
  if (recentImports.length === 0) return null;

  async function confirmUndo({ import_id, summary }: ImportLog) {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `${summary} Undo takes that back, and keeps whatever you have changed since.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (isConfirmed) onUndo(import_id);
  }

  return (
    <Section title="Recent imports">
      <Card variant="list">
        {recentImports.map((log) => (
          <ListRow
            key={log.import_id}
            title={log.file_name}
            meta={describeImport(log, today)}
            action={
              <TextButton
                label="Undo"
                aria-label={`Undo ${log.file_name}`}
                icon={Undo2}
                size="small"
                onPress={() => confirmUndo(log)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
