import { shallowEqual } from 'react-redux';

import { selectSameDayEntries } from '@/db/selectors/diary';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { Section } from '@/shared/components/Section';
import type { LocalDate } from '@domain/dates/localDate';
import { listOnThisDay } from '@domain/diary/onThisDay';

import { DiaryRow } from './DiaryRow';

type OnThisDayProps = { date: LocalDate };

export function OnThisDay({ date }: OnThisDayProps) {
  const entries = useAppSelector((state) => selectSameDayEntries(state, date), shallowEqual);
  const earlierEntries = listOnThisDay(entries, date);
  if (earlierEntries.length === 0) return null;
  return (
    <Section title="On this day">
      <Card variant="list">
        {earlierEntries.map(({ entry, ageLabel }) => (
          <DiaryRow key={entry.id} entry={entry} caption={ageLabel} />
        ))}
      </Card>
    </Section>
  );
}
