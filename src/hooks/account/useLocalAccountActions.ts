import { useMutation } from '@tanstack/react-query';

import type { Account } from '@/db/replica/Replica';
import type { TextFile } from '@/services/files/FileService';
import { useDialog } from '@/shared/components/dialog/DialogProvider';

import { useSignOut } from './accountMutations';
import { useUnsavedTexts, type UnsavedText } from './useUnsavedTexts';
import { useExport } from '../files/useExport';
import { useRuntime } from '../useRuntime';

function buildUnsavedTextFile(items: readonly UnsavedText[]): TextFile {
  const text = items.map((item) => `## ${item.title}\n\n${item.text}\n`).join('\n');
  return { name: 'waylight-unsaved-text.md', mimeType: 'text/markdown', text };
}

/** What a signed-out device can do with the account data that it still stores. */
export function useLocalAccountActions() {
  const runtime = useRuntime();
  const exportFile = useExport();
  const signOut = useSignOut();
  const { choose, confirm } = useDialog();
  const { rejectedItems, draftItems } = useUnsavedTexts();
  const unsavedItems = [...rejectedItems, ...draftItems].filter(({ text }) => text !== '');
  const hasUnsavedText = unsavedItems.length > 0;

  // A backup holds only rows, and the Sync screen, which shows unsaved text, needs a session.
  const backup = useMutation({
    async mutationFn() {
      await exportFile.mutateAsync('backup');
      if (hasUnsavedText)
        await runtime.services.files.shareText(buildUnsavedTextFile(unsavedItems));
    },
  });

  /** Resolves to whether the files were handed to the system. */
  async function saveBackup(): Promise<boolean> {
    if (!(await runtime.loadHistory())) return false;
    const [{ status }] = await Promise.allSettled([backup.mutateAsync()]);
    return status === 'fulfilled';
  }

  async function confirmRemoval({ email, isUnknownToServer }: Account): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove from this device?',
      message: isUnknownToServer
        ? `This may be the only copy of the plans and diary of ${email}. This can’t be undone.`
        : `Anything that hasn’t reached the account of ${email} will be lost. The rest comes back when you sign in.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmReplacement(account: Account): Promise<boolean> {
    const choice = await choose({
      title: 'Replace the plans on this device?',
      message: `Going on with a different account removes the plans and diary of ${account.email} from this device. This may be their only copy.`,
      options: [
        { label: 'Save a backup', value: 'backup' },
        { label: 'Replace', value: 'replace', isDestructive: true },
      ],
    });
    // The share sheet does not report a cancellation, so saving a backup is not consent.
    if (choice === 'backup') return (await saveBackup()) && confirmReplacement(account);
    return choice === 'replace';
  }

  return {
    backupStatus: backup.status,
    hasUnsavedText,
    saveBackup,
    confirmRemoval,
    confirmReplacement,
  };
}

export type LocalAccountActions = ReturnType<typeof useLocalAccountActions>;
