import { readChunks, writeChunks } from './chunks';
import { MemoryStorage } from '../../../test/support/MemoryStorage';

async function readBuckets(storage, refs) {
  const buckets = [];
  await readChunks(storage, Object.entries(refs), (bucket) => buckets.push(bucket));
  return buckets;
}

test.each(['', 'a'])(
  'chunks never split a surrogate pair after the prefix "%s"',
  async (prefix) => {
    const storage = new MemoryStorage();
    const bucket = [prefix + '😀'.repeat(150_000)];

    const refs = await writeChunks(storage, [['name', bucket]]);

    expect(await readBuckets(storage, refs)).toEqual([bucket]);
  },
);

test.each([
  ['missing', undefined],
  ['replaced by other JSON', '{}'],
  ['not JSON', '???????'],
])('a chunk that is %s counts as corrupt', async (_, chunk) => {
  const storage = new MemoryStorage();
  const refs = await writeChunks(storage, [['name', { a: 1 }]]);

  storage.values.set(storage.findKeys('"a"')[0], chunk);

  expect(await readBuckets(storage, refs)).toEqual([]);
});

test('a long read is split into batches of about 250,000 characters', async () => {
  const storage = new MemoryStorage();
  const buckets = Array.from({ length: 7 }, (_, index) => [`${index}`, ['a'.repeat(100_000)]]);
  const refs = await writeChunks(storage, buckets);
  const getMany = jest.spyOn(storage, 'getMany');

  await readBuckets(storage, refs);

  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([3, 3, 1]);
});
