import { selectGoalVision } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import { Notice } from '@/shared/components/Notice';
import type { Id } from '@domain/records/ids';

type ArchivedVisionNoticeProps = { goalId: Id };

export function ArchivedVisionNotice({ goalId }: ArchivedVisionNoticeProps) {
  const vision = useAppSelector((state) => selectGoalVision(state, goalId));
  if (!vision?.archived) return null;
  return <Notice message={`“${vision.title}” is archived. It returns to Plan with this goal.`} />;
}
