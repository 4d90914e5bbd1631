import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { UnsavedTextRow, type UnsavedText } from '@/components/sync/UnsavedTextRow';
import { editorDraftRemoved, rejectedOpsDismissed } from '@/db/replica/actions';
import type { EditorDraft, RejectedOp } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { CardList } from '@/shared/components/CardList';
import { useDialog } from '@/shared/components/dialog/DialogProvider';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { formatFullDate } from '@/shared/format';
import { describeRejectedOp, joinTypedText } from '@/sync/describeRejectedOp';
import { getRecordLabel } from '@domain/records/labels';

function buildRejectedItem({ op, message }: RejectedOp): UnsavedText {
  const { recordName, date, text } = describeRejectedOp(op);
  const title = date ? `${recordName} · ${formatFullDate(date)}` : recordName;
  return { kind: 'rejectedOp', id: op.id, title, message, text };
}

function buildDraftItem({ id, table, changedValues, href }: EditorDraft): UnsavedText {
  return {
    kind: 'draft',
    id,
    title: getRecordLabel(table),
    message: 'Open the same form again, and it will be filled in.',
    text: joinTypedText(changedValues),
    href,
  };
}

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const { confirm } = useDialog();
  const rejectedItems = useAppSelector((state) => state.sync.rejectedOps).map(buildRejectedItem);
  const draftItems = useAppSelector(selectEditorDrafts).map(buildDraftItem);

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
