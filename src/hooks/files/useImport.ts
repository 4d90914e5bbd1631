import { useEffect, useRef, useState } from 'react';

import type { Records } from '@/db/buckets';
import { useServices } from '@/services/ServicesContext';
import { createId } from '@/shared/createId';
import { playHaptic } from '@/shared/haptics';
import { listBatches, type Batch } from '@domain/files/batches';
import { ImportError } from '@domain/files/ImportError';
import { assertFileSize } from '@domain/files/limits';
import { listItemsToWrite } from '@domain/files/planGroups';
import type { DateOrder, ImportFile, ImportPlan, PlanItem } from '@domain/files/types';

import { useAppStore } from '../store';
import { commitBatches, planFile } from './fileThunks';

export type Preview = {
  file: ImportFile;
  plan: ImportPlan;
  dateOrder: DateOrder | null;
  /** The records against which `plan` was made. */
  records: Records;
};

export type ImportResult = { isRestore: boolean; items: PlanItem[]; undoBatches: Batch[] };

export type ImportActivity = 'reading' | 'importing' | 'undoing';

type ImportState =
  | { step: 'choose'; error?: string; wasUndone?: boolean }
  | { step: 'progress'; activity: ImportActivity; progress: number }
  | { step: 'preview'; preview: Preview }
  | { step: 'done'; result: ImportResult };

const READ_FAILURE_MESSAGE = 'This file couldn’t be read. Try again, or choose another copy of it.';

export function useImport() {
  const { files } = useServices();
  const store = useAppStore();
  const [state, setState] = useState<ImportState>({ step: 'choose' });
  const readingRef = useRef<AbortController>(null);

  // Leaving the screen stops a read. A write runs to its end, so that no file is half imported.
  useEffect(() => () => readingRef.current?.abort(), []);

  function startActivity(activity: ImportActivity) {
    const onProgress = (progress: number) => setState({ step: 'progress', activity, progress });
    onProgress(0);
    return { onProgress };
  }

  async function showPreview(
    readFile: () => Promise<ImportFile | null>,
    dateOrder: DateOrder | null,
  ) {
    const controller = new AbortController();
    readingRef.current = controller;
    const { signal } = controller;
    try {
      const file = await readFile();
      if (!file) return;
      const { records } = store.getState();
      const plan = await store.dispatch(
        planFile(file, dateOrder, { ...startActivity('reading'), signal }),
      );
      setState({ step: 'preview', preview: { file, plan, dateOrder, records } });
    } catch (error) {
      if (signal.aborted) return;
      setState({
        step: 'choose',
        error: error instanceof ImportError ? error.message : READ_FAILURE_MESSAGE,
      });
    }
  }

  async function pickFile(): Promise<ImportFile | null> {
    const pickedFile = await files.pickFile();
    if (!pickedFile) return null;
    assertFileSize(pickedFile.size);
    return { name: pickedFile.name, bytes: await pickedFile.readBytes() };
  }

  function cancelReading() {
    readingRef.current?.abort();
    setState({ step: 'choose' });
  }

  async function importPreview(preview: Preview, appliesChanges: boolean) {
    const options = startActivity('importing');
    // A pull during the preview may have brought edits that the plan would overwrite.
    const isStale = store.getState().records !== preview.records;
    const plan = isStale
      ? await store.dispatch(planFile(preview.file, preview.dateOrder, {}))
      : preview.plan;
    const items = listItemsToWrite(plan.items, appliesChanges);
    const undoBatches = await store.dispatch(
      commitBatches(listBatches(plan.format, items, createId()), options),
    );
    playHaptic('success');
    setState({ step: 'done', result: { isRestore: plan.format === 'backup', items, undoBatches } });
  }

  async function undoImport({ undoBatches }: ImportResult) {
    await store.dispatch(commitBatches(undoBatches, startActivity('undoing')));
    setState({ step: 'choose', wasUndone: true });
  }

  return {
    state,
    chooseFile: () => showPreview(pickFile, null),
    chooseDateOrder: ({ file }: Preview, dateOrder: DateOrder) =>
      showPreview(async () => file, dateOrder),
    cancelReading,
    importPreview,
    undoImport,
  };
}
