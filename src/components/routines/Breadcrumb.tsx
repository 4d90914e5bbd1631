import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import { useLineCount } from '@/theme/ThemeProvider';
import type { Goal } from '@domain/records/types';

/** "Vision / goal": what a routine is for. */
export function useBreadcrumb(goal: Goal): string {
  const vision = useAppSelector((state) => selectRow(state, 'visions', goal.vision_id));
  return vision ? `${vision.title} / ${goal.title}` : goal.title;
}

type BreadcrumbProps = { goal: Goal };

export function Breadcrumb({ goal }: BreadcrumbProps) {
  const lineCount = useLineCount(2);
  const label = useBreadcrumb(goal);
  return (
    <Text variant="detail" tone="muted" numberOfLines={lineCount}>
      {label}
    </Text>
  );
}
