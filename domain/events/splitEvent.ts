import { listMoveScopes, moveEvent } from './editEvent';
import type { EditScope, EventTarget } from './target';
import { addDays } from '../dates/localDate';
import type { Mutation } from '../records/mutations';

// `parts` is one occurrence, or the two of an event that is split at midnight.

/** The scopes with which all of `parts` can move. They always include "this". */
export function listPartMoveScopes(parts: readonly EventTarget[], dayOffset: number): EditScope[] {
  return parts
    .map((part) => listMoveScopes(part, addDays(part.draft.date, dayOffset)))
    .reduce((common, scopes) => common.filter((scope) => scopes.includes(scope)));
}

/** `scope` must be one of `listPartMoveScopes`. */
export function moveEventParts(
  parts: readonly EventTarget[],
  dayOffset: number,
  scope: EditScope,
): Mutation[] {
  return parts.flatMap((part) => moveEvent(part, addDays(part.draft.date, dayOffset), scope));
}
