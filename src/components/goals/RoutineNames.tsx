import Repeat from '@lucide/icons/icons/repeat';

import { Card } from '@/shared/components/Card';
import { FieldFrame } from '@/shared/components/fields/FieldFrame';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import type { Routine } from '@domain/records/types';

type RoutineNamesProps = { label: string; routines: readonly Routine[] };

/** The routines that an action affects. Renders nothing if there are none. */
export function RoutineNames({ label, routines }: RoutineNamesProps) {
  if (routines.length === 0) return null;
  return (
    <FieldFrame label={label}>
      <Card variant="list">
        {routines.map((routine) => (
          <ListRow
            key={routine.id}
            title={routine.title}
            titleVariant="body"
            picture={<Icon icon={Repeat} tone="muted" />}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}
