import { commitMutations } from '@/db/commitMutations';
import { useToast } from '@/shared/components/toast/ToastProvider';
import type { Mutation } from '@domain/records/mutations';

import { useAppDispatch } from './store';

type UndoOptions = {
  /** Shows a toast with this message and an Undo action. */
  undoMessage?: string;
};

/** Returns a function that applies mutations and returns the mutations that revert them. */
export function useCommit() {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  return (mutations: readonly Mutation[], options?: UndoOptions): Mutation[] => {
    const inverseMutations = dispatch(commitMutations(mutations));
    if (options?.undoMessage && inverseMutations.length > 0) {
      showToast({
        message: options.undoMessage,
        action: { label: 'Undo', onPress: () => dispatch(commitMutations(inverseMutations)) },
      });
    }
    return inverseMutations;
  };
}
