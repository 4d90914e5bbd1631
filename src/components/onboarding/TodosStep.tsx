import { useState } from 'react';

import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { addSuggestedTodos } from '@domain/onboarding/suggestedTodos';
import type { Goal, Vision } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { StepScreen } from './StepScreen';

type TodosStepProps = {
  vision: Vision;
  goal: Goal;
  titles: readonly string[];
  onSaved: () => void;
  onBack: () => void;
};

/** Replaces `RoutineStep` for a suggested goal that is made of to-dos. */
export function TodosStep({ vision, goal, titles, onSaved, onBack }: TodosStepProps) {
  const commit = useCommit();
  const today = useToday();
  const [chosenTitles, setChosenTitles] = useState(titles);

  function toggleTitle(title: string, isChosen: boolean) {
    setChosenTitles(
      titles.filter((other) => (other === title ? isChosen : chosenTitles.includes(other))),
    );
  }

  function saveTodos() {
    commit(addSuggestedTodos(goal.id, chosenTitles, today, getNow()));
    return Promise.resolve(chosenTitles);
  }

  return (
    <StepScreen
      stepNumber={3}
      stepName="To-dos"
      question="What needs doing?"
      explanation={`One-off steps towards “${goal.title}”. You can add more later.`}
      color={getVisionColor(vision)}
      form={{ isDirty: false, isLeavingAllowed: () => true, submit: saveTodos }}
      onSaved={onSaved}
      onBack={onBack}
    >
      {titles.map((title) => (
        <SwitchField
          key={title}
          label={title}
          value={chosenTitles.includes(title)}
          onChange={(isChosen) => toggleTitle(title, isChosen)}
        />
      ))}
    </StepScreen>
  );
}
