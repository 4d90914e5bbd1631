import { useLocalSearchParams } from 'expo-router';

import { DiaryEditor } from '@/components/diary/DiaryEditor';
import { DiaryHeader } from '@/components/diary/DiaryHeader';
import { selectIsDiaryDayLoading } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { LoadingState } from '@/shared/components/LoadingState';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';
import { isValidDate } from '@domain/dates/localDate';

export function DiaryScreen() {
  const { date } = useLocalSearchParams<{ date: string }>();
  const isLoading = useAppSelector((state) => selectIsDiaryDayLoading(state, date));

  if (!isValidDate(date)) return <NotFound subject="day" />;
  if (!isLoading) return <DiaryEditor key={date} date={date} />;
  return (
    <Screen title="Diary" header={<DiaryHeader date={date} />}>
      <LoadingState />
    </Screen>
  );
}
