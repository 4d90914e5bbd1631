import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useToday } from '@/shared/clock';
import { ListRow } from '@/shared/components/ListRow';
import { formatRelativeDay } from '@/shared/format';
import { getExcerpt } from '@domain/diary/body';
import { getMoodLabel } from '@domain/diary/moods';
import type { DiaryEntry } from '@domain/records/types';

import { MoodIcon } from './MoodIcon';

type DiaryRowProps = {
  entry: DiaryEntry;
  /** Replaces the opening of the entry, as a search result's excerpt does. */
  title?: ReactNode;
  /** Replaces the date on the second line. */
  caption?: string;
};

export function DiaryRow({ entry, title, caption }: DiaryRowProps) {
  const today = useToday();
  const excerpt = getExcerpt(entry.body) || getExcerpt(entry.other_versions[0] ?? '');
  const facts = [
    caption ?? formatRelativeDay(entry.date, today),
    getMoodLabel(entry.mood),
    entry.other_versions.length > 0 && 'Has another version',
  ];
  return (
    <ListRow
      title={title ?? (excerpt || 'A mood, without words')}
      titleVariant="quote"
      titleTone={excerpt ? 'text' : 'muted'}
      meta={facts.filter(Boolean).join(' · ')}
      prefix={<MoodIcon mood={entry.mood} />}
      onPress={() => router.push(`/diary/${entry.date}`)}
    />
  );
}
