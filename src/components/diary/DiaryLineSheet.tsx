import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { selectDiaryDay } from '@/db/selectors/diary';
import { useDraftText } from '@/hooks/account/useEditorDraft';
import { useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useCurrentTime, useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { TextField } from '@/shared/components/fields/TextField';
import { Sheet, type SheetHandle } from '@/shared/components/sheet/Sheet';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatLongDate, formatTime } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { appendMoment, getWritingPrompt } from '@domain/diary/body';
import { appendLine } from '@domain/diary/edits';
import { isBlank } from '@domain/text/text';

type DiaryLineSheetProps = { date: LocalDate; onClose: () => void };

/** Appends a line to the entry for `date`. A line for today starts with the time. */
export function DiaryLineSheet({ date: initialDate, onClose }: DiaryLineSheetProps) {
  // A line begun before midnight belongs to the day on which the sheet was opened.
  const [date] = useState(initialDate);
  const store = useAppStore();
  const commit = useCommit();
  const today = useToday();
  const currentTime = useCurrentTime();
  const { showToast } = useToast();
  const sheetRef = useRef<SheetHandle>(null);
  const isSavedRef = useRef(false);
  const { text, setText, removeDraft } = useDraftText('diary_entries', 'diaryLine', date);
  const [error, setError] = useState<string>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function saveLine() {
    if (isSavedRef.current) return;
    if (isBlank(text)) return setError('Write a few words first.');
    const prefix = date === today ? appendMoment('', formatTime(currentTime)) : '';
    const day = selectDiaryDay(store.getState(), date);
    const mutation = appendLine(day, prefix + text.trim(), getNow());
    if (!mutation) return setError('This is more than the day’s entry has room for.');

    isSavedRef.current = true;
    commit([mutation]);
    removeDraft();
    const action = { label: 'Open', onPress: () => router.push(`/diary/${date}`) };
    sheetRef.current?.close(() => showToast({ message: 'Added to your diary', action }));
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Add a diary line"
      isDirty={!isBlank(text)}
      footer={<Button label="Add to diary" onPress={saveLine} />}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        label="Diary line"
        placeholder={getWritingPrompt(date, today)}
        hint={`It goes at the end of your entry for ${formatLongDate(date, today)}.`}
        value={text}
        error={error}
        onChange={changeText}
      />
    </Sheet>
  );
}
