import RefreshCw from '@lucide/icons/icons/refresh-cw';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import type { SyncPhase } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { formatNumber, formatRelativeDay, formatTime } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { toLocalDate, toLocalTime } from '@domain/dates/instant';

const ICON_SIZE = 64;

const EXPLANATIONS: Record<SyncPhase, string> = {
  offline: 'Carry on as usual. Everything is kept on this device and sent once you’re connected.',
  unreachable: 'Everything is kept on this device, and we’ll keep trying.',
  unavailable: 'Everything is kept on this device, and we’ll try again shortly.',
  appOutdated: 'Carry on as usual. Everything is kept on this device and sent once you update.',
  serverOutdated:
    'Carry on as usual. Everything is kept on this device and sent once the server is updated.',
  internalError:
    'The fault is in the app, not your connection. Everything is kept on this device, and we’ll keep trying.',
  receiving: 'This only takes a while the first time.',
  sending: 'They’re already kept on this device.',
  checking: 'Looking for anything new from your other devices.',
  synced: 'This device matches your account.',
};

export function SyncStatusCard() {
  const styles = useStyles();
  const runtime = useRuntime();
  const today = useToday();
  const { icon, phase, title, tone, unsentCount } = useSyncSummary();
  const syncedAt = useAppSelector((state) => state.status.lastSyncedAt);
  const manualSync = useMutation({ mutationFn: runtime.syncNow });
  const syncedText = syncedAt
    ? `${formatRelativeDay(toLocalDate(syncedAt), today)}, ${formatTime(toLocalTime(syncedAt))}`
    : 'Not since opening';

  return (
    <Card variant="list" style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={ICON_SIZE} />
        <View role="status" aria-live="polite" style={styles.text}>
          <Text variant="heading" align="center" headingLevel={2}>
            {title}
          </Text>
          <Text variant="subtitle" tone="secondary" align="center">
            {EXPLANATIONS[phase]}
          </Text>
        </View>
        <Button
          label="Sync now"
          icon={RefreshCw}
          variant="secondary"
          size="small"
          isBusy={manualSync.isPending}
          onPress={() => manualSync.mutate()}
        />
      </View>
      <ValueRow
        title="Unsent changes"
        value={unsentCount > 0 ? formatNumber(unsentCount) : 'None'}
      />
      <ValueRow title="Last synced" value={syncedText} />
    </Card>
  );
}

function ValueRow({ title, value }: { title: string; value: string }) {
  const status = (
    <Text variant="subtitle" tone="secondary">
      {value}
    </Text>
  );
  return <ListRow title={title} status={status} />;
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { marginVertical: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { width: '100%', maxWidth: sizes.dialogMaxWidth, gap: spacing.xs },
}));
