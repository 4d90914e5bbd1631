import Plus from '@lucide/icons/icons/plus';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/shared/components/Section';
import { TextButton } from '@/shared/components/TextButton';
import type { Id } from '@domain/records/ids';

type RoutinesSectionProps = {
  /** Scopes both actions to one goal. */
  goalId?: Id;
  canAdd?: boolean;
  isEmpty: boolean;
  children: ReactNode;
};

export function RoutinesSection({
  goalId,
  canAdd = true,
  isEmpty,
  children,
}: RoutinesSectionProps) {
  const openList = () => router.push({ pathname: '/routines', params: { goalId } });
  const addRoutine = () => router.push({ pathname: '/routines/new', params: { goalId } });

  return (
    <Section
      title="Routines"
      trailing={
        !isEmpty && (
          <TextButton
            label="See all"
            aria-label="See all routines"
            size="small"
            tone="secondary"
            onPress={openList}
          />
        )
      }
      action={
        canAdd
          ? { label: 'Add', 'aria-label': 'Add routine', icon: Plus, onPress: addRoutine }
          : undefined
      }
    >
      {children}
    </Section>
  );
}
