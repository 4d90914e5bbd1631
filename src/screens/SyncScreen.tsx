import { RejectedOpRow } from '@/components/sync/RejectedOpRow';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { rejectedOpsDismissed } from '@/db/replica/actions';
import type { RejectedOp } from '@/db/replica/Replica';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { CardList } from '@/shared/components/CardList';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { describeRejectedOp } from '@/sync/describeRejectedOp';

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialog();
  const rejectedOps = useAppSelector((state) => state.sync.rejectedOps);

  async function dismissOps(items: readonly RejectedOp[]) {
    const hasText = items.some(({ op }) => describeRejectedOp(op).text !== '');
    const isConfirmed =
      !hasText ||
      (await confirm({
        title: items.length === 1 ? 'Dismiss this change?' : 'Dismiss these changes?',
        message: 'Copy any text you want to keep first. It won’t be shown again.',
        confirmLabel: 'Dismiss',
        isDestructive: true,
      }));
    if (isConfirmed) dispatch(rejectedOpsDismissed(items.map(({ op }) => op.id)));
  }

  const dismissAllAction = { label: 'Dismiss all', onPress: () => void dismissOps(rejectedOps) };
  const heading = {
    title: 'Couldn’t be saved',
    tone: 'danger' as const,
    action: rejectedOps.length > 1 ? dismissAllAction : undefined,
  };

  return (
    <Screen
      title="Sync"
      header={<TitleBar title="Sync" variant="centered" fallbackHref="/settings" />}
      isScrollable={false}
    >
      <CardList
        header={<SyncStatusCard />}
        sections={[{ key: 'rejected', heading, items: rejectedOps }]}
        getKey={({ op }) => op.id}
        renderItem={(item) => (
          <RejectedOpRow rejectedOp={item} onDismiss={() => void dismissOps([item])} />
        )}
      />
    </Screen>
  );
}
