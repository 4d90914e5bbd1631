import Coffee from '@lucide/icons/icons/coffee';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';

import { BreakRow } from '@/components/breaks/BreakRow';
import { BreakSheet } from '@/components/breaks/BreakSheet';
import { selectRows } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { useToday } from '@/shared/clock';
import { CardList } from '@/shared/components/CardList';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import type { Break } from '@domain/records/types';
import { getBreakState, type BreakState } from '@domain/routines/breaks';
import { compareStrings } from '@domain/text/text';

const SECTIONS: { key: BreakState; title: string }[] = [
  { key: 'current', title: 'Now' },
  { key: 'upcoming', title: 'Coming up' },
  { key: 'past', title: 'Earlier' },
];

export function BreaksScreen() {
  const today = useToday();
  const breaks = useAppSelector((state) => selectRows(state, 'breaks'));
  const [sheet, setSheet] = useState<{ row?: Break } | null>(null);
  const addBreak = () => setSheet({});

  const sections = SECTIONS.map(({ key, title }) => ({
    key,
    heading: { title },
    items: breaks
      .filter((row) => getBreakState(row, today) === key)
      .sort((left, right) => compareStrings(right.start_date, left.start_date)),
  }));

  return (
    <Screen
      title="Breaks"
      isScrollable={false}
      header={
        <TitleBar
          title="Breaks"
          fallbackHref="/routines"
          trailing={<IconButton icon={Plus} label="Add break" onPress={addBreak} />}
        />
      }
    >
      <CardList
        sections={sections}
        getKey={(row) => row.id}
        renderItem={(row) => <BreakRow row={row} onPress={() => setSheet({ row })} />}
        empty={
          <EmptyState
            picture={<EmptyArt kind="routines" />}
            title="No breaks so far"
            message="Ill, away or just busy? A break keeps your streaks and progress as they are, even if you add it afterwards."
            action={{ label: 'Take a break', icon: Coffee, onPress: addBreak }}
          />
        }
      />
      {sheet && <BreakSheet row={sheet.row} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
