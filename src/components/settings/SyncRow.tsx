import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useRuntime } from '@/hooks/useRuntime';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { useIsLargeText } from '@/theme/ThemeProvider';

export function SyncRow() {
  const runtime = useRuntime();
  const isLargeText = useIsLargeText();
  const { showToast } = useToast();
  const { title, icon, tone, unsentText } = useSyncSummary();
  const manualSync = useMutation({
    mutationFn: runtime.syncNow,
    onSuccess: (isSynced) =>
      showToast({
        message: isSynced ? 'All synced' : 'Couldn’t sync just now. Your changes are safe here.',
      }),
  });

  return (
    <ListRow
      title={title}
      meta={unsentText ?? 'Nothing to send'}
      picture={<Icon icon={icon} tone={tone} />}
      // The Sync screen has the same button.
      trailing={
        !isLargeText && (
          <Chip
            label={manualSync.isPending ? 'Syncing…' : 'Sync now'}
            onPress={() => manualSync.mutate()}
          />
        )
      }
      onPress={() => router.push('/sync')}
    />
  );
}
