import Feather from '@lucide/icons/icons/feather';
import PenLine from '@lucide/icons/icons/pen-line';
import { router } from 'expo-router';

import { selectDiaryEntry } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import type { LocalDate } from '@domain/dates/localDate';
import { getWritingPrompt } from '@domain/diary/body';

import { DiaryRow } from './DiaryRow';

type DayDiaryProps = { date: LocalDate };

export function DayDiary({ date }: DayDiaryProps) {
  const today = useToday();
  const entry = useAppSelector((state) => selectDiaryEntry(state, date));
  const openEntry = () => router.push(`/diary/${date}`);
  return (
    <Section
      title="Diary"
      action={{
        label: date === today ? 'Write today' : 'Write',
        icon: PenLine,
        onPress: openEntry,
      }}
    >
      {entry ? (
        <Card variant="flush">
          <DiaryRow entry={entry} />
        </Card>
      ) : (
        <EmptyPrompt
          icon={Feather}
          tone="diary"
          title={getWritingPrompt(date, today)}
          message="A line or a mood is enough."
          onPress={openEntry}
        />
      )}
    </Section>
  );
}
