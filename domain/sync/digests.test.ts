import { hashValue } from './digests';

test('a digest is stable, because rows store it', () => {
  expect(hashValue(['title', '우유 사기 😀'])).toBe('0a3a52f2e7b1');
});

test('similar values have distinct digests', () => {
  const values = Array.from({ length: 20_000 }, (_, index) => [
    `Task ${index}`,
    String.fromCharCode(0x100 + index),
  ]).flat();
  expect(new Set(values.map(hashValue)).size).toBe(values.length);
});
