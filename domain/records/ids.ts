import { v5 } from 'uuid';

/** A lowercase UUID. */
export type Id = string;

const UUID_VERSION_INDEX = 14;

/**
 * The standard UUID v5 of `name` in the namespace `parentId`. Devices that derive an id from the
 * same parent and name write the same row. A check, a review, a diary entry and an event
 * exception use their date as the name.
 */
export function deriveId(parentId: Id, name: string): Id {
  return v5(name, parentId);
}

export function isDerivedId(id: Id): boolean {
  return id.charAt(UUID_VERSION_INDEX) === '5';
}

/** The first id of the sequence `name/1`, `name/2`, … under `parentId` that none of `rows` has. */
export function deriveUnusedId(parentId: Id, name: string, rows: readonly { id: Id }[]): Id {
  for (let ordinal = 1; ; ordinal += 1) {
    const id = deriveId(parentId, `${name}/${ordinal}`);
    if (!rows.some((row) => row.id === id)) return id;
  }
}
