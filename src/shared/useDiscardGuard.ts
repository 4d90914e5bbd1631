import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useBrowserBackHandler, useUnloadPrompt } from './browserNavigation';
import { useDialog } from './components/dialog/DialogProvider';

export type GuardedForm = {
  isDirty: boolean;
  /** Read at the moment of leaving, which can precede the render that follows a save. */
  isLeavingAllowed: () => boolean;
};

/** Asks before a dirty form's screen is removed: by Back, a gesture, or the browser's controls. */
export function useDiscardGuard({ isDirty, isLeavingAllowed }: GuardedForm): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { confirmDiscard } = useDialog();

  async function requestLeave(leave: () => void) {
    if (isLeavingAllowed() || (await confirmDiscard())) leave();
  }

  usePreventRemove(isDirty, ({ data }) => requestLeave(() => navigation.dispatch(data.action)));
  useBrowserBackHandler(isDirty && isFocused, requestLeave);
  useUnloadPrompt(isDirty);
}
