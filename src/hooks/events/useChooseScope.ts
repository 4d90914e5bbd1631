import { useDialog } from '@/shared/components/dialog/DialogProvider';
import type { EditScope } from '@domain/events/target';

const SCOPE_LABELS: Record<EditScope, string> = {
  this: 'This event',
  following: 'This and following',
  all: 'All events',
};

const QUESTIONS = {
  edit: { title: 'Change a repeating event', message: 'Which ones should change?' },
  delete: { title: 'Delete a repeating event', message: 'Which ones should go?' },
};

/** Returns a function that asks only if there is a choice, and resolves to null on Cancel. */
export function useChooseScope() {
  const { choose } = useDialog();

  return async (
    action: keyof typeof QUESTIONS,
    scopes: readonly EditScope[],
  ): Promise<EditScope | null> => {
    if (scopes.length <= 1) return scopes[0] ?? null;
    const isDestructive = action === 'delete';
    const options = scopes.map((value) => ({ value, label: SCOPE_LABELS[value], isDestructive }));
    return choose({ ...QUESTIONS[action], options });
  };
}
