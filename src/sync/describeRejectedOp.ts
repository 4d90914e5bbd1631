import type { LocalDate } from '@domain/dates/localDate';
import { getRecordLabel } from '@domain/records/labels';
import type { DiaryEntry, Todo } from '@domain/records/types';
import type { SyncOp } from '@domain/sync/protocol';

const TYPED_FIELDS = [
  'title',
  'description',
  'location',
  'note',
  'closing_note',
  'reason',
  'amount',
  'body',
];

type OpDescription = {
  recordName: string;
  title?: string;
  date?: LocalDate;
  /** Everything that the user typed into the record. */
  text: string;
};

export function describeRejectedOp(op: SyncOp): OpDescription {
  const recordName = getRecordLabel(op.table);
  if (op.op === 'delete') return { recordName, text: '' };

  const row = op.payload;
  return {
    recordName,
    title: 'title' in row ? row.title : undefined,
    date: 'date' in row ? row.date : undefined,
    text: joinTypedText(row),
  };
}

/** Joins everything that the user typed into `fields`, which may be part of a row. */
export function joinTypedText(fields: Record<string, unknown>): string {
  const { checklist = [], other_versions = [] } = fields as Partial<Todo & DiaryEntry>;
  const steps = checklist.map((step) => step.title).join('\n');
  return [...TYPED_FIELDS.map((field) => fields[field]), steps, ...other_versions]
    .filter(Boolean)
    .join('\n\n');
}
