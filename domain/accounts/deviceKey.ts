import { deriveId, type Id } from '../records/ids';

/** Proves that a device has held the account of `userId`, without revealing that id. */
export function deriveDeviceKey(userId: Id): Id {
  return deriveId(userId, 'device-key');
}
