export type Clock = { getEpochMs(): number };

export const systemClock: Clock = { getEpochMs: () => Date.now() };
