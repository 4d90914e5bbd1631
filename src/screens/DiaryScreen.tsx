import { DiaryEditor } from '@/components/diary/DiaryEditor';
import { DiaryHeader } from '@/components/diary/DiaryHeader';
import { selectIsDiaryDayLoading } from '@/db/selectors/diary';
import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useAppSelector } from '@/hooks/store';
import { LoadingState } from '@/shared/components/LoadingState';
import { NotFound } from '@/shared/components/NotFound';
import { Screen } from '@/shared/components/Screen';

export function DiaryScreen() {
  const date = useDateParam();
  const isLoading = useAppSelector(
    (state) => date !== null && selectIsDiaryDayLoading(state, date),
  );

  if (date === null) return <NotFound subject="day" />;
  if (!isLoading) return <DiaryEditor key={date} date={date} />;
  return (
    <Screen title="Diary" header={<DiaryHeader date={date} />}>
      <LoadingState />
    </Screen>
  );
}
