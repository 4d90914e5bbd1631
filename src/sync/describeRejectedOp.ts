import type { LocalDate } from '@domain/dates/localDate';
import { getRecordLabel } from '@domain/records/labels';
import type { Row } from '@domain/records/types';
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
    text: listTypedTexts(row).join('\n\n'),
  };
}

function listTypedTexts(row: Row): unknown[] {
  const fields: Record<string, unknown> = row;
  const steps = 'checklist' in row ? row.checklist.map((step) => step.title) : [];
  const versions = 'other_versions' in row ? row.other_versions : [];
  return [...TYPED_FIELDS.map((field) => fields[field]), steps.join('\n'), ...versions].filter(
    Boolean,
  );
}
