import { randomInt } from 'node:crypto';

import { CODE_LENGTH } from '@domain/accounts/credentials';

import { hashSecret } from './hashing';

/** The number of guesses that are compared with one code, from all clients together. */
export const MAX_CODE_ATTEMPTS = 5;

export async function generateCode(): Promise<{ code: string; codeHash: string }> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return { code, codeHash: await hashSecret(code) };
}
