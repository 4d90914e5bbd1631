import { dequal } from 'dequal/lite';

import { hashText } from './diaryVersions';
import { splitLines } from './mergeSequences';
import type { Fields } from './mergeValues';
import { UNWRITTEN_STAMP } from './stamps';
import type { Instant } from '../dates/instant';
import { getMergeKind } from '../records/tables';
import type { TableName } from '../records/types';

export const MAX_REPLACED_VALUES = 10;

const MAX_PART_COUNT = 200;

/** A former value of a field. It is kept as digests, so that text which a user removed is gone. */
type ReplacedValue = {
  digest: string;
  /** For a text or a checklist: the digest of each line or step. */
  part_digests?: string[];
  /** Server time. */
  replaced_at: Instant;
};

/** By field, oldest first. */
export type ReplacedValues = Record<string, ReplacedValue[]>;

export function hashValue(value: unknown): string {
  return hashText(JSON.stringify(value));
}

/** The lines of a text, or the items of a list. */
export function listParts(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? splitLines(value) : [];
}

export function filterParts(value: unknown, isKept: (part: unknown) => boolean): unknown {
  const parts = listParts(value).filter(isKept);
  return Array.isArray(value) ? parts : parts.join('\n') || null;
}

export function getPartId(part: unknown): unknown {
  return typeof part === 'string' ? part : (part as Fields).id;
}

/** The digests of the parts that `field` has or is known to have had, except blank lines. */
export function collectKnownDigests(
  { row, state }: { row: Fields; state: { replaced_values?: ReplacedValues } },
  field: string,
): Set<string> {
  const digests = new Set([
    ...listParts(row[field]).map(hashValue),
    ...(state.replaced_values?.[field] ?? []).flatMap((value) => value.part_digests ?? []),
  ]);
  digests.delete(hashValue(''));
  return digests;
}

export function listValuesReplacedSince(
  replacedValues: ReplacedValues | undefined,
  field: string,
  since = UNWRITTEN_STAMP,
): ReplacedValue[] {
  return replacedValues?.[field]?.filter(({ replaced_at }) => replaced_at > since) ?? [];
}

export function addReplacedValues(
  replacedValues: ReplacedValues | undefined,
  { table, before, after }: { table: TableName; before: Fields; after: Fields },
  replaced_at: Instant,
): ReplacedValues {
  const result = { ...replacedValues };
  for (const [field, value] of Object.entries(before)) {
    if (field === 'updated_at' || dequal(value, after[field])) continue;
    const parts = getMergeKind(table, field) && listParts(value);
    const part_digests = parts && parts.length <= MAX_PART_COUNT ? parts.map(hashValue) : undefined;
    const replaced = { digest: hashValue(value), part_digests, replaced_at };
    result[field] = [...(result[field] ?? []), replaced].slice(-MAX_REPLACED_VALUES);
  }
  return result;
}

/** A former text or checklist, without the lines or steps that none of its `successors` has. */
export function rebuildValue(partDigests: readonly string[], successors: unknown[]): unknown {
  const knownParts = new Map(successors.flatMap(listParts).map((part) => [hashValue(part), part]));
  const parts = partDigests.flatMap((digest) => knownParts.get(digest) ?? []);
  return successors.some(Array.isArray) ? parts : parts.join('\n');
}
