import { batchCalls } from './batchCalls';

const describeCall = batchCalls(async (inputs) =>
  inputs.map((input) => `${input} of ${inputs.length}`),
);

test('calls in one turn share a batch and get their own outputs', async () => {
  expect(await Promise.all([describeCall('a'), describeCall('b')])).toEqual(['a of 2', 'b of 2']);
});

test('a later call starts a new batch', async () => {
  await describeCall('a');
  expect(await describeCall('b')).toBe('b of 1');
});

test('a failed batch rejects each of its calls', async () => {
  const fail = batchCalls(() => Promise.reject(new Error('Connection lost')));
  const results = await Promise.allSettled([fail('a'), fail('b')]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
