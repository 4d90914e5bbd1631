import type { HapticKind } from './haptics';

/** The Vibration API is too coarse for tap feedback. */
export function playHaptic(_kind: HapticKind): void {}
