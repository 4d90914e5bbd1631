import { resetConfirmationSchema, signUpSchema } from './credentials';
import { parseFields } from '../records/validation';

const credentials = { email: 'ada@example.com', password: 'ten letters' };

test('an e-mail address is trimmed and lowercased', () => {
  const result = parseFields(signUpSchema, { ...credentials, email: ' Ada@Example.COM ' });
  expect(result).toEqual({ ok: true, value: credentials });
});

test.each([
  [9, false],
  [10, true],
  [128, true],
  [129, false],
])('a password of %i code points is valid: %s', (length, expected) => {
  const password = '😀'.repeat(length);
  expect(parseFields(signUpSchema, { ...credentials, password }).ok).toBe(expected);
});

test('a reset code may be pasted with spaces', () => {
  const result = parseFields(resetConfirmationSchema, { ...credentials, code: ' 0123 4567\n' });
  expect(result.value.code).toBe('01234567');
});
