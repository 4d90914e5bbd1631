import { selectRow } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { Text } from '@/shared/components/Text';
import { useLineCount } from '@/theme/ThemeProvider';
import { shortenText } from '@domain/files/fitText';
import type { Goal } from '@domain/records/types';

/** Leaves room for the goal, which comes last. */
const MAX_VISION_TITLE_LENGTH = 25;

/** "Vision / goal": what a routine is for. */
export function useBreadcrumb(goal: Goal): string {
  const vision = useAppSelector((state) => selectRow(state, 'visions', goal.vision_id));
  if (!vision) return goal.title;
  return `${shortenText(vision.title, MAX_VISION_TITLE_LENGTH)} / ${goal.title}`;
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
