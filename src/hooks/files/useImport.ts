import { useEffect, useRef, useState } from 'react';

import type { Records } from '@/db/buckets';
import type { PickedFile } from '@/services/files/FileService';
import { useServices } from '@/services/ServicesContext';
import { createId } from '@/shared/createId';
import { playHaptic } from '@/shared/haptics';
import type { ImportRequest } from '@domain/files/batches';
import { ImportError } from '@domain/files/ImportError';
import { assertFileSize } from '@domain/files/limits';
import { listItemsToWrite } from '@domain/files/planGroups';
import type { ImportAnswers, ImportFile, ImportPlan, PlanItem } from '@domain/files/types';
import type { Id } from '@domain/records/ids';

import { useRuntime } from '../useRuntime';
import { commitPlan, planFile, revertImport } from './fileThunks';
import { throwIfAborted, type RunOptions } from './runTask';

export type Preview = {
  file: ImportFile;
  plan: ImportPlan;
  answers: ImportAnswers;
  /** The records against which `plan` was made. */
  records: Records;
  /** Set while `plan` is being made again for changed `answers`. */
  isUpdating?: boolean;
};

export type ImportResult = {
  importId: Id;
  isRestore: boolean;
  items: PlanItem[];
  skippedItems: PlanItem[];
};

export type UndoResult = 'undone' | 'undoneExceptEdits' | 'cancelled';

export type ImportActivity = 'reading' | 'importing' | 'undoing';

type ImportState =
  | { step: 'choose'; error?: string; undoResult?: UndoResult }
  | { step: 'progress'; activity: ImportActivity; progress: number }
  | { step: 'preview'; preview: Preview }
  | { step: 'done'; result: ImportResult };

const DEFAULT_ANSWERS: ImportAnswers = { dateOrder: null, prefersFile: false };

const READ_FAILURE_MESSAGE = 'This file couldn’t be read. Try again, or choose another copy of it.';

/** Refuses an oversized file before it reads any of it. */
async function readPickedFile(file: PickedFile): Promise<ImportFile> {
  try {
    assertFileSize(file.size, { isBackup: /\.json$/i.test(file.name) });
    return { name: file.name, bytes: await file.readBytes() };
  } finally {
    file.removeCopy?.();
  }
}

export function useImport() {
  const { files } = useServices();
  const { store, flushStorage } = useRuntime();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const readingRef = useRef<AbortController>(null);
  const writingRef = useRef<AbortController>(null);

  // Leaving the screen stops a read. A write runs to its end, so that no file is half imported.
  useEffect(() => () => readingRef.current?.abort(), []);

  function startActivity(activity: ImportActivity) {
    const onProgress = (progress: number) => setState({ step: 'progress', activity, progress });
    onProgress(0);
    return { onProgress };
  }

  function showError(error: unknown) {
    const message = error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE;
    setState({ step: 'choose', error: message });
  }

  async function showPreview(
    pendingFile: ImportFile | Promise<ImportFile>,
    answers: ImportAnswers,
    options: RunOptions,
  ) {
    readingRef.current?.abort();
    readingRef.current = new AbortController();
    const { signal } = readingRef.current;
    try {
      const file = await pendingFile;
      const { records } = store.getState();
      const plan = await store.dispatch(planFile(file, answers, { ...options, signal }));
      setState({ step: 'preview', preview: { file, plan, answers, records } });
    } catch (error) {
      if (!signal.aborted) showError(error);
    }
  }

  async function chooseFile() {
    const pickedFile = await files.pickFile().catch(showError);
    if (!pickedFile) return;
    await showPreview(readPickedFile(pickedFile), DEFAULT_ANSWERS, startActivity('reading'));
  }

  /** The preview stays on screen meanwhile, so that the next question keeps its place. */
  function changeAnswers(preview: Preview, changes: Partial<ImportAnswers>) {
    const answers = { ...preview.answers, ...changes };
    setState({ step: 'preview', preview: { ...preview, answers, isUpdating: true } });
    return showPreview(preview.file, answers, {});
  }

  function cancelReading() {
    readingRef.current?.abort();
    setState({ step: 'choose' });
  }

  async function writeImport(preview: Preview, request: ImportRequest, signal: AbortSignal) {
    const options = { ...startActivity('importing'), signal };
    const plannedState = store.getState();
    // A pull during the preview may have brought edits that the plan would overwrite.
    const isStale = plannedState.records !== preview.records;
    const plan = isStale
      ? await store.dispatch(planFile(preview.file, preview.answers, options))
      : preview.plan;
    await store.dispatch(commitPlan(plan, plannedState, request, options));
    // Saves lag behind a large import, and the app may be closed as soon as it reports success.
    await flushStorage();
    throwIfAborted(signal);
    return plan;
  }

  async function writeUndo(importId: Id) {
    const keepsEdits = await store.dispatch(revertImport(importId, startActivity('undoing')));
    await flushStorage();
    return keepsEdits;
  }

  async function importPreview(preview: Preview, appliesChanges: boolean) {
    writingRef.current = new AbortController();
    const { signal } = writingRef.current;
    const importId = createId();
    const request = { importId, fileName: preview.file.name, appliesChanges };
    try {
      const plan = await writeImport(preview, request, signal);
      const items = listItemsToWrite(plan.items, appliesChanges);
      const skippedItems = plan.items.filter(({ outcome }) => outcome === 'skipped');
      const isRestore = plan.format === 'backup';
      playHaptic('success');
      setState({ step: 'done', result: { importId, isRestore, items, skippedItems } });
    } catch (error) {
      if (!signal.aborted) throw error;
      const keepsEdits = await writeUndo(importId);
      setState({ step: 'choose', undoResult: keepsEdits ? 'undoneExceptEdits' : 'cancelled' });
    }
  }

  /** `importIds` must be in order, newest first. */
  async function undoImports(importIds: readonly Id[]) {
    let keepsEdits = false;
    for (const importId of importIds) keepsEdits = (await writeUndo(importId)) || keepsEdits;
    setState({ step: 'choose', undoResult: keepsEdits ? 'undoneExceptEdits' : 'undone' });
  }

  return {
    state,
    chooseFile,
    changeAnswers,
    cancelReading,
    cancelWriting: () => writingRef.current?.abort(),
    importPreview,
    undoImports,
  };
}
