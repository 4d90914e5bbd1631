import { useEffect, useState } from 'react';

import { selectDiaryEntry } from '@/db/selectors/diary';
import type { LocalDate } from '@domain/dates/localDate';

import { useAppSelector } from '../store';
import { useRuntime } from '../useRuntime';

/** Writes start at once. Only their confirmation waits for a pause, so that it does not flicker. */
const CONFIRMATION_DELAY_MS = 600;

/** Whether the device's storage has confirmed the entry as it is now. Null without an entry. */
export function useSaveStatus(date: LocalDate): 'saving' | 'saved' | 'failed' | null {
  const { flushStorage } = useRuntime();
  const entry = useAppSelector((state) => selectDiaryEntry(state, date));
  const hasSaveFailed = useAppSelector((state) => state.status.hasSaveFailed);
  const [savedEntry, setSavedEntry] = useState(entry);
  const isSaved = entry?.body === savedEntry?.body && entry?.mood === savedEntry?.mood;

  useEffect(() => {
    if (isSaved || hasSaveFailed) return;
    const timer = setTimeout(async () => {
      if (await flushStorage()) setSavedEntry(entry);
    }, CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entry, flushStorage, hasSaveFailed, isSaved]);

  if (!entry) return null;
  if (hasSaveFailed) return 'failed';
  return isSaved ? 'saved' : 'saving';
}
