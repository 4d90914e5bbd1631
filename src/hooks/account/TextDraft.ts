import { dequal } from 'dequal/lite';

import { editorDraftRemoved, editorDraftSaved } from '@/db/replica/actions';
import type { EditorDraft } from '@/db/replica/Replica';
import { selectEditorDrafts } from '@/db/selectors/session';
import type { AppStore } from '@/db/store';
import { createId } from '@/shared/createId';
import type { Id } from '@domain/records/ids';
import { isBlank } from '@domain/text/text';

/** A write on every keystroke would run every selector and add an entry to the storage log. */
const SAVE_DELAY_MS = 300;

type Input = Pick<EditorDraft, 'table' | 'editorKey'>;

type TextChange = { body: string; href: EditorDraft['href'] };

/** The drafts of mounted inputs. A screen that is pushed over its twin must not restore these. */
const openDraftIds = new Set<Id>();

/**
 * The stored text of one input. It is written only after a change, and under its own id, because
 * another browser tab can restore, change or send the same draft.
 */
export class TextDraft {
  readonly initialText: string;
  private readonly store: AppStore;
  private readonly input: Input;
  private readonly id = createId();
  private readonly userId: Id | undefined;
  private readonly restoredDraft: EditorDraft | undefined;
  private pendingChange: TextChange | undefined;
  private saveTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(store: AppStore, input: Input) {
    this.store = store;
    this.input = input;
    this.userId = store.getState().sync.account?.userId;
    this.restoredDraft = selectEditorDrafts(store.getState()).findLast(
      ({ id, table, editorKey }) => dequal({ table, editorKey }, input) && !openDraftIds.has(id),
    );
    this.initialText = String(this.restoredDraft?.changedValues.body ?? '');
  }

  /** Keeps other inputs from restoring this text until the returned function is called. */
  reserveText(): () => void {
    const ids = [this.id, this.restoredDraft?.id ?? this.id];
    ids.forEach((id) => openDraftIds.add(id));
    return () => ids.forEach((id) => openDraftIds.delete(id));
  }

  /** A blank text is removed at once, so that it is stored together with the commit that sent it. */
  scheduleSave(change: TextChange): void {
    if (isBlank(change.body)) return this.removeText();
    clearTimeout(this.saveTimer);
    this.pendingChange = change;
    this.saveTimer = setTimeout(() => this.savePendingChange(), SAVE_DELAY_MS);
  }

  savePendingChange(): void {
    const { id, userId, input, store } = this;
    const change = this.takePendingChange();
    if (!change || !userId || store.getState().sync.account?.userId !== userId) return;

    const values = { changedValues: { body: change.body }, baseValues: {} };
    store.dispatch(editorDraftSaved({ id, userId, href: change.href, ...input, ...values }));
    this.removeDraft((draft) => dequal(draft, this.restoredDraft));
  }

  removeText(): void {
    this.takePendingChange();
    this.removeDraft((draft) => draft.id === this.id || dequal(draft, this.restoredDraft));
  }

  private takePendingChange(): TextChange | undefined {
    const change = this.pendingChange;
    clearTimeout(this.saveTimer);
    this.pendingChange = undefined;
    return change;
  }

  private removeDraft(isMatch: (draft: EditorDraft) => boolean): void {
    const draft = selectEditorDrafts(this.store.getState()).find(isMatch);
    if (draft) this.store.dispatch(editorDraftRemoved(draft.id));
  }
}
