import type { SyncResult } from './SyncEngine';

const POLL_INTERVAL_MS = 15_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

type State = 'stopped' | 'polling' | 'backoff' | 'retryAfter';
type Timer = ReturnType<typeof setTimeout>;

/** Decides when to sync: on request, after edits, at an interval, and with backoff after failures. */
export class SyncScheduler {
  private readonly sync: () => Promise<SyncResult>;
  private state: State = 'stopped';
  private failureCount = 0;
  private lastAttempt: Promise<SyncResult> | undefined;
  private nextAttemptTimer: Timer | undefined;
  private pushTimer: Timer | undefined;

  constructor(sync: () => Promise<SyncResult>) {
    this.sync = sync;
  }

  start(): void {
    this.state = 'polling';
    this.requestSync();
  }

  stop(): void {
    this.state = 'stopped';
    this.clearTimers();
  }

  /** Interrupts a backoff, but not a `Retry-After`. */
  requestSync(): void {
    void this.syncIfInState('polling', 'backoff');
  }

  /** Debounces pushes. The poll still runs, which bounds the delay during continuous edits. */
  requestPush(delayMs: number): void {
    clearTimeout(this.pushTimer);
    this.pushTimer = setTimeout(() => void this.syncIfInState('polling'), delayMs);
  }

  /** Syncs in any state. A running attempt may predate the caller's changes, so it does not count. */
  async syncNow(): Promise<SyncResult> {
    await this.lastAttempt;
    return this.startAttempt();
  }

  private async syncIfInState(...states: State[]): Promise<void> {
    await this.lastAttempt;
    if (states.includes(this.state)) await this.startAttempt();
  }

  private startAttempt(): Promise<SyncResult> {
    this.clearTimers();
    this.lastAttempt = this.sync().then((result) => {
      if (this.state !== 'stopped') this.handleResult(result);
      return result;
    });
    return this.lastAttempt;
  }

  private handleResult(result: SyncResult): void {
    if (result.kind !== 'failed') {
      this.failureCount = 0;
      this.scheduleAttempt('polling', POLL_INTERVAL_MS);
    } else if (result.retryAfterMs > 0) {
      this.scheduleAttempt('retryAfter', Math.min(result.retryAfterMs, MAX_RETRY_AFTER_MS));
    } else {
      const maxDelayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
      this.failureCount += 1;
      this.scheduleAttempt('backoff', (maxDelayMs * (1 + Math.random())) / 2);
    }
  }

  private scheduleAttempt(state: State, delayMs: number): void {
    clearTimeout(this.nextAttemptTimer);
    this.state = state;
    this.nextAttemptTimer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private clearTimers(): void {
    clearTimeout(this.nextAttemptTimer);
    clearTimeout(this.pushTimer);
  }
}
