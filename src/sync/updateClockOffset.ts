import { clockOffsetMeasured } from '@/db/replica/actions';
import type { AppThunk } from '@/db/store';
import type { Instant } from '@domain/dates/instant';

/**
 * The server read `serverTime` between `sentAtMs` and now, which bounds the offset. An offset
 * within the bounds is kept, so that a slow response never replaces a better measurement.
 */
export function updateClockOffset(serverTime: Instant, sentAtMs: number): AppThunk {
  return (dispatch, getState, clock) => {
    const minOffsetMs = Date.parse(serverTime) - clock.getEpochMs();
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    const { clockOffsetMs } = getState().sync;
    if (clockOffsetMs < minOffsetMs || clockOffsetMs > maxOffsetMs) {
      dispatch(clockOffsetMeasured(Math.round((minOffsetMs + maxOffsetMs) / 2)));
    }
  };
}
