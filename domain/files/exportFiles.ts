import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { RowsByTable } from '../records/types';
import { writeBackupParts } from './backup/backupParts';
import { writeGoalEntries } from './csv/writeGoalEntries';
import { writeBreaks, writeRoutineDays } from './csv/writeRoutineTables';
import { writeChecks, writeTodos } from './csv/writeTables';
import { writeCalendar } from './ical/writeCalendar';
import type { Task } from './task';
import type { ExportKind } from './types';
import { writeDiary } from './writeDiary';

type ExportContext = { userId: Id; rows: RowsByTable; now: Instant; today: LocalDate };

type Exporter = {
  extension: string;
  mimeType: string;
  /** The text of the file, or of each of its parts. */
  write(context: ExportContext): Task<string | string[]>;
};

const EXPORTERS: Record<ExportKind, Exporter> = {
  backup: {
    extension: 'json',
    mimeType: 'application/json',
    write: writeBackupParts,
  },
  events: {
    extension: 'ics',
    mimeType: 'text/calendar',
    write: ({ rows }) => writeCalendar(rows.events, rows.goals),
  },
  'to-dos': { extension: 'csv', mimeType: 'text/csv', write: ({ rows }) => writeTodos(rows) },
  'check-offs': { extension: 'csv', mimeType: 'text/csv', write: ({ rows }) => writeChecks(rows) },
  'amounts-and-notes': {
    extension: 'csv',
    mimeType: 'text/csv',
    write: ({ rows }) => writeRoutineDays(rows),
  },
  'goal-entries': {
    extension: 'csv',
    mimeType: 'text/csv',
    write: ({ rows }) => writeGoalEntries(rows),
  },
  breaks: { extension: 'csv', mimeType: 'text/csv', write: ({ rows }) => writeBreaks(rows) },
  diary: {
    extension: 'md',
    mimeType: 'text/markdown',
    write: ({ rows }) => writeDiary(rows.diary_entries),
  },
};

export function* buildExportFiles(
  kind: ExportKind,
  context: ExportContext,
): Task<{ name: string; mimeType: string; text: string }[]> {
  const { extension, mimeType, write } = EXPORTERS[kind];
  const texts = [yield* write(context)].flat();
  return texts.map((text, index) => {
    const suffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
    return { name: `waylight-${kind}-${context.today}${suffix}.${extension}`, mimeType, text };
  });
}
