import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDialog } from './components/dialog/DialogProvider';

export type GuardedForm = {
  isDirty: boolean;
  /** Read at the moment of leaving, which can precede the render that follows a save. */
  isLeavingAllowed: () => boolean;
};

/** Asks before a dirty form's screen is removed: by Back, a gesture, or closing the browser tab. */
export function useDiscardGuard({ isDirty, isLeavingAllowed }: GuardedForm): void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialog();

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    } else if (Platform.OS === 'web' && data.action.type === 'RESET') {
      // The browser's Back button has already changed the address.
      window.history.forward();
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);
}
