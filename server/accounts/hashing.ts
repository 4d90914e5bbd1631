import { hash as computeDigest } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** For passwords and reset codes. NFKC makes a password independent of the keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without `secretHash` as with it, so timing does not reveal an unknown account. */
export async function verifySecret(secret: string, secretHash: string | undefined) {
  if (secretHash !== undefined) return verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}

/** For lookup keys, and for tokens, which have too much entropy to need a slow hash. */
export function hashKey(key: string): string {
  return computeDigest('sha256', key);
}
