import CircleArrowUp from '@lucide/icons/icons/circle-arrow-up';
import HardDrive from '@lucide/icons/icons/hard-drive';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectSessionStatus } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useRuntime } from '@/hooks/useRuntime';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconCircle } from '@/shared/components/IconCircle';
import { Screen } from '@/shared/components/Screen';

const ICON_SIZE = 88;

/** Replaces the navigator while the session status is `storageFailed` or `storeTooNew`. */
export function StorageProblemScreen() {
  const isStoreTooNew = useAppSelector(selectSessionStatus) === 'storeTooNew';
  return (
    <Screen
      title={isStoreTooNew ? 'Update needed' : 'Storage problem'}
      contentStyle={styles.content}
    >
      {isStoreTooNew ? (
        <EmptyState
          picture={<IconCircle icon={CircleArrowUp} size={ICON_SIZE} />}
          title="Please update Waylight"
          message="Your plans on this device were saved by a newer version of the app. They’re untouched, and will open once you update."
        />
      ) : (
        <ReadFailure />
      )}
    </Screen>
  );
}

/** Offers to reset the storage only after a retry has failed. */
function ReadFailure() {
  const runtime = useRuntime();
  const { confirm } = useDialog();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retryLoad() {
    setHasRetryFailed(!(await runtime.loadHistory()));
  }

  async function confirmReset() {
    const isConfirmed = await confirm({
      title: 'Start afresh on this device?',
      message:
        'Everything that was synced comes back when you sign in. Changes that were never sent will be lost.',
      confirmLabel: 'Start afresh',
      isDestructive: true,
    });
    if (isConfirmed) await runtime.resetStorage();
  }

  return (
    <EmptyState
      picture={<IconCircle icon={HardDrive} size={ICON_SIZE} />}
      title="We couldn’t open your plans"
      message={
        hasRetryFailed
          ? 'This device’s storage still can’t be read. Restarting it, or freeing some space, may help.'
          : 'This device’s storage couldn’t be read. Nothing has been changed or removed.'
      }
      action={{ label: 'Try again', onPress: () => void retryLoad() }}
      secondaryAction={
        hasRetryFailed
          ? { label: 'Start afresh on this device', onPress: () => void confirmReset() }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
