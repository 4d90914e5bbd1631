import { useState } from 'react';

/** State that resets when `itemKey` changes, as it does when a list recycles a row. */
export function useItemState<Value>(itemKey: string, initialValue: Value) {
  const [value, setValue] = useState(initialValue);
  const [currentKey, setCurrentKey] = useState(itemKey);
  if (currentKey !== itemKey) {
    setCurrentKey(itemKey);
    setValue(initialValue);
  }
  return [value, setValue] as const;
}
