import { v5 } from 'uuid';

/** A lowercase UUID. */
export type Id = string;

/**
 * The standard UUID v5 of `name` in the namespace `parentId`. Devices that derive an id from the
 * same parent and name write the same row. A check, a review, a diary entry and an event
 * exception use their date as the name.
 */
export function deriveId(parentId: Id, name: string): Id {
  return v5(name, parentId);
}
