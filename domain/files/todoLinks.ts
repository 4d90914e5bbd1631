import type { Snapshot } from './snapshots';
import type { SourceLink, SourceTodo } from './sourceTodo';
import type { Todo } from '../records/types';
import { hashValue } from '../sync/digests';

type ResolvedLinks = {
  fields: Partial<Pick<Todo, SourceLink['field']>>;
  /** The digests to record: of each linked name, and of each id that `fields` leaves out. */
  snapshot: Snapshot;
  /** The paragraphs to add to the note. */
  paragraphs: string[];
};

/**
 * A name that `snapshot` has recorded is not resolved again, because its goal or list may have been
 * renamed since, and another may have that name now.
 */
export function resolveLinks(
  { links, adaptations }: SourceTodo,
  stored: Todo | undefined,
  snapshot: Snapshot = {},
): ResolvedLinks {
  const resolved: ResolvedLinks = { fields: {}, snapshot: {}, paragraphs: [] };
  for (const { field, name, preferredId, matchingIds } of links) {
    const nameField = `${field}_name`;
    const nameDigest = hashValue(name);
    const idDigest = snapshot[field];
    if (stored && idDigest && snapshot[nameField] === nameDigest) {
      resolved.snapshot[nameField] = nameDigest;
      resolved.snapshot[field] = idDigest;
      resolved.fields[field] = matchingIds.find((id) => hashValue(id) === idDigest);
    } else if (preferredId) {
      resolved.snapshot[nameField] = nameDigest;
      resolved.fields[field] = matchingIds.find((id) => id === stored?.[field]) ?? preferredId;
    } else {
      resolved.paragraphs.push(`Goal: ${name}`);
      adaptations.add(`You have no goal called “${name}”, so its name is in the note.`);
    }
  }
  return resolved;
}
