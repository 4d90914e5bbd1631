import Undo2 from '@lucide/icons/icons/undo-2';

import { selectRows } from '@/db/selectors/rows';
import { findDependentImports } from '@/hooks/files/fileThunks';
import { useAppSelector } from '@/hooks/store';
import { useRuntime } from '@/hooks/useRuntime';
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
import { formatList } from '@domain/text/text';

function describeImport({ created_at, summary }: ImportLog, today: LocalDate): string {
  const day = formatRelativeDay(toLocalDate(created_at), today);
  return `${day}, ${formatTime(toLocalTime(created_at))} · ${summary}`;
}

/** The value of each option is the ids of the imports to undo, newest first. */
function buildUndoRequest({ import_id, summary }: ImportLog, laterImports: readonly ImportLog[]) {
  const title = 'Undo this import?';
  if (laterImports.length === 0) {
    return {
      title,
      message: `${summary} Undo takes that back, and keeps whatever you have changed since.`,
      options: [{ label: 'Undo import', value: [import_id], isDestructive: true }],
    };
  }
  const names = formatList(laterImports.map(({ file_name }) => `“${file_name}”`));
  const importIds = [...laterImports.map((log) => log.import_id), import_id];
  const label = importIds.length === 2 ? 'Undo both' : `Undo all ${importIds.length}`;
  return {
    title,
    message: `${summary} ${names} changed some of that later. That part stays if you undo only this import. Your own changes stay either way, once they have reached this device.`,
    options: [
      { label, value: importIds, isDestructive: true },
      { label: 'Undo only this', value: [import_id], isDestructive: true },
    ],
  };
}

type RecentImportsProps = { onUndo: (importIds: Id[]) => void };

export function RecentImports({ onUndo }: RecentImportsProps) {
  const today = useToday();
  const { choose } = useDialog();
  const { store } = useRuntime();
  const logs = useAppSelector((state) => selectRows(state, 'import_logs'));
  const recentImports = listRecentImports(logs, today);
  if (recentImports.length === 0) return null;

  async function confirmUndo(log: ImportLog) {
    const laterImports = await store.dispatch(findDependentImports(log.import_id));
    const importIds = await choose(buildUndoRequest(log, laterImports));
    if (importIds) onUndo(importIds);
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
