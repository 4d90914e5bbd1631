import { selectUnsentCount } from '@/db/selectors/sync';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { deleteAccountSchema } from '@domain/accounts/credentials';
import { parseFields } from '@domain/records/validation';
import { formatCount } from '@domain/text/text';

import { useDeleteAccount, useSignOut } from '../account/accountMutations';
import { describeAccountError } from '../account/describeAccountError';
import { useAppStore } from '../store';

function describeSignOut(unsentCount: number) {
  if (unsentCount === 0) {
    return {
      message: 'Everything stays in your account, and comes back when you sign in.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    message: `You would lose ${formatCount(unsentCount, 'unsent change')}. To keep everything, connect and sync first.`,
    confirmLabel: 'Sign out anyway',
    isDestructive: true,
  };
}

/** Sign-out and account deletion, each with a confirmation dialog. */
export function useAccountDialogs() {
  const store = useAppStore();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const { confirm } = useDialog();
  const { showToast, hideToast } = useToast();

  async function confirmSignOut(): Promise<void> {
    const unsentCount = selectUnsentCount(store.getState());
    if (!(await confirm({ title: 'Sign out?', ...describeSignOut(unsentCount) }))) return;
    // A pending Undo must not outlive its account.
    hideToast();
    signOut.mutate(undefined, {
      onError: (error) => showToast({ message: describeAccountError(error).message }),
    });
  }

  async function submitPassword(password: string): Promise<string | null> {
    const request = parseFields(deleteAccountSchema, { password });
    if (!request.ok) return Object.values(request.errors).join(' ');
    try {
      await deleteAccount.mutateAsync(request.value);
      return null;
    } catch (error) {
      return describeAccountError(error).message;
    }
  }

  async function confirmAccountDeletion(): Promise<void> {
    const isDeleted = await confirm({
      title: 'Delete your account?',
      message:
        'All your plans and your diary will be removed, here and on our server. This can’t be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
      submitPassword,
    });
    if (isDeleted) showToast({ message: 'Your account has been deleted.' });
  }

  return { confirmSignOut, confirmAccountDeletion };
}
