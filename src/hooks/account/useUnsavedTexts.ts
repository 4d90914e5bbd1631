import type { Href } from 'expo-router';

import type { EditorDraft, RejectedOp } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import { formatFullDate } from '@/shared/format';
import { describeRejectedOp, joinTypedText } from '@/sync/describeRejectedOp';
import { getRecordLabel } from '@domain/records/labels';

import { useAppSelector } from '../store';

/** A rejected op or an editor's draft. */
export type UnsavedText = {
  kind: 'rejectedOp' | 'draft';
  id: string;
  title: string;
  message: string;
  text: string;
  /** The screen where it can be edited. */
  href?: Href;
};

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

/** What the user typed that is in none of the stored account's rows. */
export function useUnsavedTexts() {
  return {
    rejectedItems: useAppSelector((state) => state.sync.rejectedOps).map(buildRejectedItem),
    draftItems: useAppSelector(selectEditorDrafts).map(buildDraftItem),
  };
}
