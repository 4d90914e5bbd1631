import type { SyncResult } from './SyncEngine';

const POLL_INTERVAL_MS = 15_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Collects a burst of edits into one push, after the edits have been painted. */
const PUSH_DELAY_MS = 250;

/** Decides when to sync: on request, after edits, at an interval, and with backoff after failures. */
export class SyncScheduler {
  private readonly sync: () => Promise<SyncResult>;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private state: 'polling' | 'pushPending' | 'syncing' | 'backoff' | 'retryAfter' | 'stopped' =
    'stopped';
  private isRepeatRequested = false;
  private failureCount = 0;

  constructor(sync: () => Promise<SyncResult>) {
    this.sync = sync;
  }

  start(): void {
    this.state = 'polling';
    this.requestSync();
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.timer);
  }

  /** Syncs at once and resets the backoff, unless the server has sent `Retry-After`. */
  requestSync(): void {
    if (this.state === 'stopped' || this.state === 'retryAfter') return;
    this.failureCount = 0;
    if (this.state === 'syncing') this.isRepeatRequested = true;
    else void this.syncNow();
  }

  /** A running attempt or a scheduled retry already covers new ops. */
  requestPush(): void {
    if (this.state === 'polling') this.scheduleSync('pushPending', PUSH_DELAY_MS);
  }

  /** Syncs at once in any state. */
  async syncNow(): Promise<SyncResult> {
    if (this.state === 'stopped' || this.state === 'syncing') return this.sync();

    clearTimeout(this.timer);
    this.state = 'syncing';
    this.isRepeatRequested = false;
    const result = await this.sync();
    this.scheduleNextSync(result);
    return result;
  }

  private scheduleNextSync(result: SyncResult): void {
    if (this.state === 'stopped') return;
    this.failureCount = result.ok ? 0 : this.failureCount + 1;

    if (!result.ok && result.retryAfterMs > 0) {
      this.scheduleSync('retryAfter', Math.min(result.retryAfterMs, MAX_RETRY_AFTER_MS));
    } else if (this.isRepeatRequested) {
      this.scheduleSync('polling', 0);
    } else if (result.ok) {
      this.scheduleSync('polling', POLL_INTERVAL_MS);
    } else {
      const maxDelayMs = Math.min(
        INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1),
        MAX_BACKOFF_MS,
      );
      this.scheduleSync('backoff', maxDelayMs * (0.5 + Math.random() / 2));
    }
  }

  private scheduleSync(state: typeof this.state, delayMs: number): void {
    clearTimeout(this.timer);
    this.state = state;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
