import Feather from '@lucide/icons/icons/feather';
import PenLine from '@lucide/icons/icons/pen-line';
import { router } from 'expo-router';

import { selectDiaryEntry } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Card } from '@/shared/components/Card';
import { IconCircle } from '@/shared/components/IconCircle';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { sizes } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';
import { getWritingPrompt } from '@domain/diary/body';

import { DiaryRow } from './DiaryRow';
import { MoodPicker } from './MoodPicker';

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
      <Card variant="list">
        {date <= today && <MoodPicker date={date} />}
        {entry ? (
          <DiaryRow entry={entry} />
        ) : (
          <ListRow
            title={getWritingPrompt(date, today)}
            meta="A line or a mood is enough."
            picture={<IconCircle icon={Feather} tone="diary" size={sizes.chip} />}
            hasChevron
            onPress={openEntry}
          />
        )}
      </Card>
    </Section>
  );
}
