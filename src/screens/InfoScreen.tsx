import { CheckTotal } from '@/components/info/CheckTotal';
import { InfoRow } from '@/components/info/InfoRow';
import { SearchLink } from '@/components/search/SearchLink';
import { useSearchIndexing } from '@/hooks/search/useSearchIndexing';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { TitleBar } from '@/shared/components/TitleBar';

export function InfoScreen() {
  useSearchIndexing();

  return (
    <Screen title="Info">
      <TitleBar variant="large" title="Info" subtitle="All you’ve planned and kept" />
      <SearchLink />
      <Section title="Your plan">
        <Card variant="list">
          <InfoRow table="visions" />
          <InfoRow table="goals" />
          <InfoRow table="routines" />
        </Card>
      </Section>
      <Section title="Your days">
        <Card variant="list">
          <InfoRow table="events" />
          <InfoRow table="todos" />
          <InfoRow table="diary_entries" />
        </Card>
      </Section>
      <CheckTotal />
    </Screen>
  );
}
