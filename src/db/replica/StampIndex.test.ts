import { pruneStamps, StampIndex } from './StampIndex';

const getKey = (index) => ({ table: 'todos', id: String(index) });

/** Sets `stamp` on the rows with `indexes`, and returns the new buckets. */
function writeStamps(buckets, indexes, stamp) {
  const stampIndex = new StampIndex(buckets);
  for (const index of indexes) stampIndex.setStamps(getKey(index), stamp && { stamp });
  return stampIndex.getBuckets();
}

const buildBuckets = (rowCount) => writeStamps([], Array(rowCount).keys(), 'earlier');
const readStamp = (buckets, index) => new StampIndex(buckets).getStamps(getKey(index))?.stamp;

test.each(['later', undefined])('the stamps %s replace those in an earlier bucket', (stamp) => {
  expect(readStamp(writeStamps(buildBuckets(150), [0], stamp), 0)).toBe(stamp);
});

test('a write leaves the earlier buckets unchanged', () => {
  const buckets = buildBuckets(150);
  expect(writeStamps(buckets, [0], 'later')[0]).toBe(buckets[0]);
});

test('repeated edits of a row occupy one entry', () => {
  expect(writeStamps(buildBuckets(1), [0], 'later').flat()).toHaveLength(1);
});

test('pruning keeps the latest 1,000 entries', () => {
  const buckets = pruneStamps(buildBuckets(1100));
  expect([99, 100].map((index) => readStamp(buckets, index))).toEqual([undefined, 'earlier']);
});
