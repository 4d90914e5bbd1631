import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** False while the calling screen is rendered ahead of its first visit. */
export function useHasBeenFocused(): boolean {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);
  return hasBeenFocused;
}
