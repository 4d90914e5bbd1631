import { useEffect, useState } from 'react';

/** Longer than a frame, and shorter than the time between a tap and the next gesture. */
const SETTLE_DELAY_MS = 150;

/** False on mount and after each change of `key`, until the resulting frame has been painted. */
export function useHasSettled(key = ''): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return settledKey === key;
}
