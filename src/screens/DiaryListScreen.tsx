import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';

import { DiaryRow } from '@/components/diary/DiaryRow';
import { RecordList } from '@/components/info/RecordList';
import { selectDiaryEntries } from '@/db/selectors/diary';
import { useDeleteEntry } from '@/hooks/diary/useDiaryActions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { HighlightedText } from '@/shared/components/HighlightedText';
import { SwipeRow } from '@/shared/components/SwipeRow';
import { formatMonthYear } from '@/shared/format';
import { getMonth } from '@domain/dates/localDate';
import type { DiaryEntry } from '@domain/records/types';
import { getMatchExcerpt } from '@domain/search/excerpt';
import { getDetailText } from '@domain/search/matching';

export function DiaryListScreen() {
  const today = useToday();
  const entries = useAppSelector(selectDiaryEntries);
  const deleteEntryOn = useDeleteEntry();

  function renderEntry(entry: DiaryEntry, terms: readonly string[]) {
    const excerpt = getMatchExcerpt(getDetailText(entry), terms);
    const deleteEntry = () => deleteEntryOn(entry.date);
    return (
      <SwipeRow
        itemKey={entry.id}
        rightActions={[{ label: 'Delete', icon: Trash, tone: 'danger', onPress: deleteEntry }]}
      >
        <DiaryRow
          entry={entry}
          title={excerpt === null ? undefined : <HighlightedText text={excerpt} terms={terms} />}
        />
      </SwipeRow>
    );
  }

  return (
    <RecordList
      title="Diary"
      items={entries}
      getRow={(entry) => entry}
      getSectionKey={(entry) => getMonth(entry.date)}
      getSectionTitle={formatMonthYear}
      renderItem={renderEntry}
      addLabel="Write today"
      onAdd={() => router.push(`/diary/${today}`)}
      emptyPrompt={{
        art: 'diary',
        title: 'No entries yet',
        message: 'A line or two is enough to remember a day by.',
        actionLabel: 'Write your first entry',
      }}
    />
  );
}
