import { SyncScheduler } from './SyncScheduler';

const FAILURE = { kind: 'failed', retryAfterMs: 0 };

let attemptTimes, result, scheduler;

async function startScheduler() {
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  attemptTimes = [];
  result = { kind: 'synced' };
  scheduler = new SyncScheduler(async () => {
    attemptTimes.push(Date.now());
    return result;
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('it syncs at the start and then every 15 seconds', async () => {
  await startScheduler();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(attemptTimes).toEqual([0, 15_000, 30_000]);
});

test('a burst of edits causes one push', async () => {
  await startScheduler();

  for (let count = 0; count < 3; count += 1) {
    scheduler.requestPush(250);
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(attemptTimes).toEqual([0, 450]);
});

test('continuous edits do not postpone the poll', async () => {
  await startScheduler();

  for (let count = 0; count < 15; count += 1) {
    scheduler.requestPush(1500);
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(attemptTimes).toEqual([0, 15_000]);
});

test('the backoff doubles up to 30 seconds', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  result = FAILURE;
  await startScheduler();

  await jest.advanceTimersByTimeAsync(91_000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
});

test('jitter shortens a backoff by up to half', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  result = FAILURE;
  await startScheduler();

  await jest.advanceTimersByTimeAsync(1500);

  expect(attemptTimes).toEqual([0, 500, 1500]);
});

test('a request, as on reconnecting, cuts a backoff short', async () => {
  result = FAILURE;
  await startScheduler();
  await jest.advanceTimersByTimeAsync(100);

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(0);

  expect(attemptTimes).toEqual([0, 100]);
});

test('Retry-After holds back requests and edits', async () => {
  result = { kind: 'failed', retryAfterMs: 60_000 };
  await startScheduler();

  scheduler.requestSync();
  scheduler.requestPush(250);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimes).toEqual([0, 60_000]);
});

test('a manual sync while stopped schedules nothing', async () => {
  await scheduler.syncNow();

  expect(jest.getTimerCount()).toBe(0);
});
