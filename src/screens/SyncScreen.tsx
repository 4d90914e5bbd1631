import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { UnsavedTextRow } from '@/components/sync/UnsavedTextRow';
import { editorDraftRemoved, rejectedOpsDismissed } from '@/db/replica/actions';
import { useUnsavedTexts, type UnsavedText } from '@/hooks/account/useUnsavedTexts';
import { useAppDispatch } from '@/hooks/store';
import { CardList } from '@/shared/components/CardList';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialog();
  const { rejectedItems, draftItems } = useUnsavedTexts();

  async function confirmDismissal(items: readonly UnsavedText[]): Promise<boolean> {
    if (items.every(({ text }) => text === '')) return true;
    return confirm({
      title: items.length === 1 ? 'Dismiss this change?' : 'Dismiss these changes?',
      message: 'Copy any text you want to keep first. It won’t be shown again.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    });
  }

  async function dismissOps(items: readonly UnsavedText[]) {
    if (await confirmDismissal(items)) dispatch(rejectedOpsDismissed(items.map(({ id }) => id)));
  }

  async function dismissItem(item: UnsavedText) {
    if (item.kind === 'rejectedOp') await dismissOps([item]);
    else if (await confirmDismissal([item])) dispatch(editorDraftRemoved(item.id));
  }

  const dismissAllAction = { label: 'Dismiss all', onPress: () => void dismissOps(rejectedItems) };
  const rejectedHeading = {
    title: 'Couldn’t be saved',
    tone: 'danger' as const,
    action: rejectedItems.length > 1 ? dismissAllAction : undefined,
  };

  return (
    <Screen
      title="Sync"
      header={<TitleBar title="Sync" variant="centered" fallbackHref="/settings" />}
      isScrollable={false}
    >
      <CardList
        header={<SyncStatusCard />}
        sections={[
          { key: 'rejected', heading: rejectedHeading, items: rejectedItems },
          { key: 'drafts', heading: { title: 'Not saved yet' }, items: draftItems },
        ]}
        getKey={({ id }) => id}
        renderItem={(item) => (
          <UnsavedTextRow item={item} onDismiss={() => void dismissItem(item)} />
        )}
      />
    </Screen>
  );
}
