import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import type { ListKeyHandlers } from './listKeys';

/** Android's back button leaves selection or search before it leaves the screen. */
export function useListKeys({ dismissMode }: ListKeyHandlers): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', dismissMode);
    return () => subscription.remove();
  }, [dismissMode, isFocused]);
}
