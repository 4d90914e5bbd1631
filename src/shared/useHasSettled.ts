import { useEffect, useState } from 'react';

/** Longer than the gap between two keys, and shorter than that between a tap and a scroll. */
const SETTLE_DELAY_MS = 250;

/** False on mount and after each change of `key`, until the resulting frame has been painted. */
export function useHasSettled(key = ''): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(key), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [key]);

  return settledKey === key;
}
