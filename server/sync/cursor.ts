import { INITIAL_CURSOR, type Cursor } from '@domain/sync/protocol';

import { ApiError } from '../ApiError';
import type { Checkpoint } from '../store/Store';

export type CursorState = {
  /** The device holds every change up to this version. */
  pulledVersion: number;
  /** The latest point of the history that the device has seen or written. */
  checkpoint?: Checkpoint;
};

/** Cursors of format 1 lack it. They stay valid, because an upgraded device continues from one. */
const CURSOR_PREFIX = 'v2.';

const CURSOR_PATTERN = /^(?:v2\.)?(\d{1,15})\.(\d{1,15})\.([0-9a-f]{12})$/;

export function formatCursor(pulledVersion: number, { version, nonce }: Checkpoint): Cursor {
  return `${CURSOR_PREFIX}${pulledVersion}.${version}.${nonce}`;
}

export function isVersion1Cursor(cursor: Cursor): boolean {
  return parseCursor(cursor).checkpoint !== undefined && !cursor.startsWith(CURSOR_PREFIX);
}

export function parseCursor(cursor: Cursor = INITIAL_CURSOR): CursorState {
  if (cursor === INITIAL_CURSOR) return { pulledVersion: 0 };

  const [, pulledVersion, version, nonce] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!nonce || Number(pulledVersion) > Number(version)) {
    throw ApiError.forField('invalid_request', 'cursor');
  }
  return { pulledVersion: Number(pulledVersion), checkpoint: { version: Number(version), nonce } };
}
