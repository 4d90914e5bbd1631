import type { Adaptations } from './fitText';
import type { PlanItem } from './types';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { putRow, updateRow, type Mutation } from '../records/mutations';
import { listChangedFields, pickFields } from '../records/tables';
import type { Row, RowInput, TableName } from '../records/types';
import { parseRow } from '../records/validation';

export type ItemLabel = Pick<PlanItem, 'table' | 'title' | 'date' | 'schedule'>;

export type RowIndex<Table extends TableName> = ReadonlyMap<Id, Row<Table>>;

/** A file that leaves one of these empty does not clear what the user has added since. */
const PRESERVED_FIELDS = [
  'note',
  'location',
  'remind_min',
  'second_remind_min',
  'color',
  'goal_id',
];

/** Fields of one group change together, so one label stands for each group. */
const FIELD_LABELS: Record<string, string> = {
  title: 'title',
  date: 'date or repeat',
  start_time: 'time',
  due_date: 'date or repeat',
  cancelled: 'set of dates',
  note: 'note',
  location: 'place',
  remind_min: 'reminder',
  second_remind_min: 'second reminder',
  priority: 'priority',
  checklist: 'checklist',
  goal_id: 'goal',
  done: 'status',
};

export function indexRows<Table extends TableName>(rows: readonly Row<Table>[]): RowIndex<Table> {
  return new Map(rows.map((row) => [row.id, row]));
}

export function skipItem(label: ItemLabel, reason: string): PlanItem {
  return { ...label, outcome: 'skipped', reason, adaptations: [], mutations: [] };
}

function mergeFields(existing: Record<string, unknown> | undefined, input: object) {
  if (!existing) return input;
  const carried = Object.entries(input).filter(
    ([field, value]) =>
      value !== undefined && (value !== null || !PRESERVED_FIELDS.includes(field)),
  );
  return { ...existing, ...Object.fromEntries(carried) };
}

function describeChanges(fields: ReadonlySet<string>): string {
  const labels = Object.keys(FIELD_LABELS)
    .filter((field) => fields.has(field) && !(field === 'remind_min' && fields.has('due_date')))
    .map((field) => FIELD_LABELS[field]);
  return `The file has a different ${labels.join(', ') || 'set of dates'}.`;
}

/** Validates the rows of one item and compares them with the account. The first row is its main one. */
export function planItem<Table extends 'events' | 'todos'>(
  label: ItemLabel & { table: Table },
  inputs: readonly (RowInput<Table> & { id: Id })[],
  adaptations: Adaptations,
  { existingRows, now }: { existingRows: RowIndex<Table>; now: Instant },
): PlanItem {
  const { table } = label;
  const mutations: Mutation[] = [];
  const changedFields = new Set<string>();

  for (const input of inputs) {
    const existing = existingRows.get(input.id);
    const result = parseRow<Table>(table, { ...mergeFields(existing, input), updated_at: now });
    if (!result.ok) {
      return skipItem(label, `It can’t be saved. ${Object.values(result.errors).join(' ')}`);
    }
    if (!existing) {
      mutations.push(putRow<Table>(table, result.value));
      continue;
    }
    const fields = listChangedFields(table, existing, result.value);
    if (fields.length === 0) continue;
    fields.forEach((field) => changedFields.add(field));
    mutations.push(updateRow<Table>(table, existing.id, pickFields(result.value, fields)));
  }

  const item = { ...label, reason: null, adaptations: [...adaptations], mutations };
  if (mutations.length === 0) return { ...item, outcome: 'unchanged', adaptations: [] };
  if (!inputs.some((input) => existingRows.has(input.id))) return { ...item, outcome: 'added' };
  return { ...item, outcome: 'changed', reason: describeChanges(changedFields) };
}
