import { selectEditorDrafts } from '@/db/selectors/session';
import { selectUnsentCount } from '@/db/selectors/sync';
import type { RootState } from '@/db/store';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { deleteAccountSchema } from '@domain/accounts/credentials';
import { parseFields } from '@domain/records/validation';
import { formatCount, formatList } from '@domain/text/text';

import { useDeleteAccount, useSignOut } from '../account/accountMutations';
import { describeAccountError } from '../account/describeAccountError';
import { useAppStore } from '../store';

/** Each kind of work that exists only on this device, with the way to keep it. */
function listUnsavedWork(state: RootState) {
  const unsentCount = selectUnsentCount(state);
  const rejectedCount = state.sync.rejectedOps.length;
  const draftCount = selectEditorDrafts(state).length;
  return [
    {
      count: unsentCount,
      description: formatCount(unsentCount, 'unsent change'),
      remedy: 'connect and sync',
    },
    {
      count: rejectedCount,
      description: `${formatCount(rejectedCount, 'change')} that couldn’t be saved`,
      remedy: 'copy your text from the Sync page',
    },
    {
      count: draftCount,
      description: formatCount(draftCount, 'unsaved draft'),
      remedy: 'copy your text from the Sync page',
    },
  ].filter(({ count }) => count > 0);
}

function describeSignOut(state: RootState) {
  const unsavedWork = listUnsavedWork(state);
  if (unsavedWork.length === 0) {
    return {
      message: 'Everything stays in your account, and comes back when you sign in.',
      confirmLabel: 'Sign out',
    };
  }
  const losses = formatList(unsavedWork.map(({ description }) => description));
  const remedies = formatList([...new Set(unsavedWork.map(({ remedy }) => remedy))]);
  return {
    message: `You would lose ${losses}. To keep everything, ${remedies} first.`,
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
  const { showToast } = useToast();

  async function confirmSignOut(): Promise<void> {
    if (!(await confirm({ title: 'Sign out?', ...describeSignOut(store.getState()) }))) return;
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
    await confirm({
      title: 'Delete your account?',
      message:
        'All your plans and your diary will be removed, here and on our server. This can’t be undone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
      submitPassword,
    });
  }

  return { confirmSignOut, confirmAccountDeletion };
}
