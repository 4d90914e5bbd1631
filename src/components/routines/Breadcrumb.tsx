import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { MetaItem } from '@/shared/components/MetaItem';
import type { Goal } from '@domain/records/types';

type BreadcrumbProps = { goal: Goal; color?: string };

/** "Vision / goal": what a routine is for. */
export function Breadcrumb({ goal, color }: BreadcrumbProps) {
  const vision = useAppSelector((state) => selectRow(state, 'visions', goal.vision_id));
  const label = vision ? `${vision.title} / ${goal.title}` : goal.title;
  return <MetaItem label={label} tone="muted" color={color} />;
}
