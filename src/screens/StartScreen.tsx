import { router } from 'expo-router';
import { useState } from 'react';

import { GoalStep } from '@/components/onboarding/GoalStep';
import { RoutineStep } from '@/components/onboarding/RoutineStep';
import { TodosStep } from '@/components/onboarding/TodosStep';
import { VisionStep } from '@/components/onboarding/VisionStep';
import { useCommit } from '@/hooks/useCommit';
import { findTodoTitles, isGoalOutdated } from '@domain/onboarding/suggestions';
import { deleteRow } from '@domain/records/mutations';
import type { Goal, Vision } from '@domain/records/types';

type Step = 'vision' | 'goal' | 'routine';

/** The guided first run. Each step saves its own row, so skipping keeps the earlier steps. */
export function StartScreen() {
  const commit = useCommit();
  const [step, setStep] = useState<Step>('vision');
  const [vision, setVision] = useState<Vision>();
  const [goal, setGoal] = useState<Goal>();

  function handleVisionSaved(savedVision: Vision) {
    if (vision && goal && isGoalOutdated(goal.title, vision.title, savedVision.title)) {
      commit([deleteRow('goals', goal.id)]);
      setGoal(undefined);
    }
    setVision(savedVision);
    setStep('goal');
  }

  function handleGoalSaved(savedGoal: Goal) {
    setGoal(savedGoal);
    setStep('routine');
  }

  if (step === 'vision' || !vision) {
    return <VisionStep vision={vision} onSaved={handleVisionSaved} />;
  }
  if (step === 'goal' || !goal) {
    return (
      <GoalStep
        vision={vision}
        goal={goal}
        onSaved={handleGoalSaved}
        onBack={() => setStep('vision')}
      />
    );
  }

  const lastStepProps = {
    vision,
    goal,
    onSaved: () => router.dismissTo('/'),
    onBack: () => setStep('goal'),
  };
  const todoTitles = findTodoTitles(goal.title);
  if (todoTitles) return <TodosStep {...lastStepProps} titles={todoTitles} />;
  return <RoutineStep {...lastStepProps} />;
}
