import { useState } from 'react';

/** State that resets when `itemKey` changes, as it does when a list recycles a row. */
export function useItemState<Value>(itemKey: string, initialValue: Value) {
  // Null until it is set, so that recycling an untouched row needs no second render.
  const [state, setState] = useState<{ itemKey: string; value: Value } | null>(null);
  const isCurrent = state?.itemKey === itemKey;
  if (state && !isCurrent) setState(null);

  const setValue = (value: Value) => setState({ itemKey, value });
  return [isCurrent ? state.value : initialValue, setValue] as const;
}
