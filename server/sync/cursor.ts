import { INITIAL_CURSOR, type Cursor } from '@domain/sync/protocol';

import { ApiError } from '../ApiError';
import type { Checkpoint } from '../store/Store';

export type CursorState = {
  /** The device holds every change up to this version. */
  pulledVersion: number;
  /** The latest point of the history that the device has seen or written. */
  checkpoint?: Checkpoint;
};

const CURSOR_PATTERN = /^(\d{1,15})\.(\d{1,15})\.([0-9a-f]{12})$/;

export function formatCursor(pulledVersion: number, { version, nonce }: Checkpoint): Cursor {
  return `${pulledVersion}.${version}.${nonce}`;
}

export function parseCursor(cursor: Cursor = INITIAL_CURSOR): CursorState {
  if (cursor === INITIAL_CURSOR) return { pulledVersion: 0 };

  const [, pulledVersion, version, nonce] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!nonce || Number(pulledVersion) > Number(version)) {
    throw ApiError.forField('invalid_request', 'cursor');
  }
  return { pulledVersion: Number(pulledVersion), checkpoint: { version: Number(version), nonce } };
}
