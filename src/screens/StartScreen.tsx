import { router } from 'expo-router';
import { useState } from 'react';

import { GoalStep } from '@/components/onboarding/GoalStep';
import { RoutineStep } from '@/components/onboarding/RoutineStep';
import { VisionStep } from '@/components/onboarding/VisionStep';
import type { Goal, Vision } from '@domain/records/types';

type Step = 'vision' | 'goal' | 'routine';

/** The guided first run. Each step saves its own row, so skipping keeps the earlier steps. */
export function StartScreen() {
  const [step, setStep] = useState<Step>('vision');
  const [vision, setVision] = useState<Vision>();
  const [goal, setGoal] = useState<Goal>();

  function handleVisionSaved(savedVision: Vision) {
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
  return (
    <RoutineStep
      vision={vision}
      goal={goal}
      onSaved={() => router.dismissTo('/')}
      onBack={() => setStep('goal')}
    />
  );
}
