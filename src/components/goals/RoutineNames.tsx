import Repeat from 'lucide-react-native/icons/repeat';

import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { MetaItem } from '@/shared/components/MetaItem';
import type { Routine } from '@domain/records/types';

type RoutineNamesProps = { label: string; hint?: string; routines: readonly Routine[] };

/** The routines that an action affects. Renders nothing if there are none. */
export function RoutineNames({ label, hint, routines }: RoutineNamesProps) {
  if (routines.length === 0) return null;
  return (
    <FieldFrame label={label} hint={hint}>
      {routines.map((routine) => (
        <MetaItem key={routine.id} icon={Repeat} tone="text" label={routine.title} />
      ))}
    </FieldFrame>
  );
}
