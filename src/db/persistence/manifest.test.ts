import { decodePartition, encodePartition } from './manifest';

test.each(['', 'a'])('chunks never split a surrogate pair after the prefix "%s"', (prefix) => {
  const value = [prefix + '😀'.repeat(150_000)];

  const { location, entries } = encodePartition('id', value);

  const storedChunks = entries.map(([, chunk]) => Buffer.from(chunk).toString());
  expect(decodePartition(location, storedChunks)).toEqual(value);
});

test.each([
  ['missing', null],
  ['replaced by other JSON', '{}'],
  ['not JSON', '???????'],
])('a chunk that is %s counts as corrupt', (_, chunk) => {
  const { location } = encodePartition('id', { a: 1 });

  expect(decodePartition(location, [chunk])).toBeUndefined();
});
