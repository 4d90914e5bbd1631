import * as z from 'zod/mini';

import { baseFields, createTextField, idField, instantField, makeOptional } from '../fields';

export const MAX_LOG_LABEL_LENGTH = 1000;

const MAX_LOG_CHANGES_LENGTH = 2_000_000;

const asciiField = z.string().check(z.regex(/^[ -~]*$/, 'This is not a valid digest.'));

/** What imports last read for one source. Its id derives from the source's key, in any account. */
export const importSourceSchema = z.object({
  ...baseFields,
  /** An item of a file, a row as a restore or an Undo wrote it, or the account behind a backup. */
  kind: z.enum(['item', 'restore', 'reversion', 'account']),
  /** The item's main row, the written row, or the account. No foreign key: it outlives the row. */
  target_id: idField,
  /** By row key and field: the digest of each value that is not the field's default. */
  snapshots: z._default(z.record(asciiField, z.record(asciiField, asciiField)), () => ({})),
  /** When the source was last modified, if its file says so. */
  modified_at: makeOptional(instantField),
});

/** One part of what a recent import wrote, which is what its Undo needs. */
export const importLogSchema = z.object({
  ...baseFields,
  import_id: idField,
  file_name: createTextField(MAX_LOG_LABEL_LENGTH),
  summary: createTextField(MAX_LOG_LABEL_LENGTH),
  /** A JSON array of `LoggedChange`. */
  changes: createTextField(MAX_LOG_CHANGES_LENGTH),
});
