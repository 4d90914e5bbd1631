import Feather from '@lucide/icons/icons/feather';
import Pencil from '@lucide/icons/icons/pencil';

import { Card } from '@/shared/components/Card';
import { EmptyPrompt } from '@/shared/components/EmptyPrompt';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import type { CompletedGoal } from '@domain/goals/completedGoals';

const TITLES = { achieved: 'What made it work', abandoned: 'What changed' };

type StoryNoteProps = { goal: CompletedGoal; onEdit: () => void };

export function StoryNote({ goal, onEdit }: StoryNoteProps) {
  const note = goal.closing_note?.trim();
  if (!note) {
    return (
      <Section title={TITLES[goal.status]}>
        <EmptyPrompt
          icon={Feather}
          title="Add a note"
          message="A few words for your future self."
          onPress={onEdit}
        />
      </Section>
    );
  }

  return (
    <Section
      title={TITLES[goal.status]}
      action={{ label: 'Edit', 'aria-label': 'Edit note', icon: Pencil, onPress: onEdit }}
    >
      <Card>
        <Text variant="quote" selectable>
          “{note}”
        </Text>
      </Card>
    </Section>
  );
}
