import Plus from '@lucide/icons/icons/plus';

import { EmptyArt } from '@/shared/art/EmptyArt';
import { EmptyState } from '@/shared/components/EmptyState';
import type { RoutineState } from '@domain/routines/routineState';

const EMPTY_TEXTS: Record<RoutineState | 'all', { title: string; message: string }> = {
  all: {
    title: 'No routines yet',
    message: 'A routine is a small step that you repeat on the way to a goal.',
  },
  scheduled: {
    title: 'Nothing scheduled',
    message: 'Routines that start on a later day wait here.',
  },
  in_progress: {
    title: 'No routines in progress',
    message: 'Add one, and it will be waiting on Today.',
  },
  ended: {
    title: 'Nothing has ended',
    message: 'Routines rest here after their last day, or once their goal is completed.',
  },
};

type RoutineListEmptyProps = {
  stateFilter: RoutineState | null;
  isSearching: boolean;
  onAdd: () => void;
};

export function RoutineListEmpty({ stateFilter, isSearching, onAdd }: RoutineListEmptyProps) {
  if (isSearching) {
    return (
      <EmptyState
        picture={<EmptyArt kind="search" />}
        title="No routines found"
        message="Try another word, or another filter."
      />
    );
  }
  return (
    <EmptyState
      picture={<EmptyArt kind="routines" />}
      action={{ label: 'Add a routine', icon: Plus, onPress: onAdd }}
      {...EMPTY_TEXTS[stateFilter ?? 'all']}
    />
  );
}
