import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';

/** Longer than the gap between the taps of a slow double tap. */
export const LINGER_DURATION_MS = 1200;

/** The mounted lists' listeners for `holdRows`. */
const HoldListenersContext = createContext<Set<() => void> | null>(null);

type LingeringRowsProviderProps = { children: ReactNode };

export function LingeringRowsProvider({ children }: LingeringRowsProviderProps) {
  const [listeners] = useState(() => new Set<() => void>());
  return <HoldListenersContext value={listeners}>{children}</HoldListenersContext>;
}

/**
 * Returns `holdRows`, for the press handler of a control whose write can move or remove its row.
 * It holds every list, because a list that changes its height moves the lists below it.
 */
export function useHoldRows(): () => void {
  const listeners = use(HoldListenersContext);
  return () => listeners?.forEach((listener) => listener());
}

/**
 * Returns `liveRows`, except that from a call of `holdRows` until `LINGER_DURATION_MS` after the
 * last one it returns the rows that were on screen. Each row must select its own checked state.
 * A change of `listKey`, such as another date or query, ends the hold.
 */
export function useLingeringRows<Rows>(liveRows: Rows, listKey: string): Rows {
  const listeners = use(HoldListenersContext);
  const [hold, setHold] = useState<{ listKey: string; rows: Rows } | null>(null);
  const rows = hold?.listKey === listKey ? hold.rows : liveRows;
  const startHold = useEffectEvent(() => setHold({ listKey, rows }));

  useEffect(() => {
    const listener = () => startHold();
    listeners?.add(listener);
    return () => void listeners?.delete(listener);
  }, [listeners]);

  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => setHold(null), LINGER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hold]);

  return rows;
}
