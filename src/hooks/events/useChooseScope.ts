import { useDialog } from '@/shared/components/dialog/DialogProvider';
import type { EditScope } from '@domain/events/target';

const SCOPE_LABELS: Record<EditScope, string> = {
  this: 'This event',
  following: 'This and following',
  all: 'All events',
};

function getEditMessage(scopes: readonly EditScope[]): string {
  if (scopes.length === 0)
    return 'This date and this repeat can’t change together. Try one at a time.';
  return scopes.every((scope) => scope === 'this')
    ? 'The others can’t follow it to that day, so only this one can change.'
    : 'Which ones should change?';
}

/** Returns a function that asks for one of `scopes`, and resolves to null on Cancel. */
export function useChooseScope() {
  const { choose } = useDialog();

  return (action: 'edit' | 'delete', scopes: readonly EditScope[]): Promise<EditScope | null> => {
    const isDestructive = action === 'delete';
    return choose({
      title: isDestructive ? 'Delete a repeating event' : 'Change a repeating event',
      message: isDestructive ? 'Which ones should go?' : getEditMessage(scopes),
      options: scopes.map((value) => ({ value, label: SCOPE_LABELS[value], isDestructive })),
    });
  };
}
