import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import type { Goal } from '@domain/records/types';

type BreadcrumbProps = { goal: Goal };

/** "Vision / goal": what a routine is for. */
export function Breadcrumb({ goal }: BreadcrumbProps) {
  const vision = useAppSelector((state) => selectRow(state, 'visions', goal.vision_id));
  const label = vision ? `${vision.title} / ${goal.title}` : goal.title;
  return (
    <Text variant="detail" tone="muted" numberOfLines={2}>
      {label}
    </Text>
  );
}
