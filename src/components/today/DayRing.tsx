import { useDayCompletion } from '@/hooks/routines/useDayCompletion';
import { Ring } from '@/shared/components/Ring';
import { SpringView } from '@/shared/components/SpringView';
import { createStyles } from '@/theme/createStyles';
import type { LocalDate } from '@domain/dates/localDate';
import { describeCompletion, getCompletionShare, isDayComplete } from '@domain/routines/dueRule';

const RING_SIZE = 56;
const STROKE_WIDTH = 4;

type DayRingProps = { date: LocalDate };

/** The share of the day's routines that are done. It lights up when they all are. */
export function DayRing({ date }: DayRingProps) {
  const styles = useStyles();
  const completion = useDayCompletion(date);
  if (completion.totalCount === 0) return null;

  const ring = (
    <Ring
      size={RING_SIZE}
      strokeWidth={STROKE_WIDTH}
      progress={getCompletionShare(completion)}
      text={`${completion.doneCount}/${completion.totalCount}`}
      label={describeCompletion(completion)}
    />
  );
  return isDayComplete(completion) ? <SpringView style={styles.glow}>{ring}</SpringView> : ring;
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  glow: { borderRadius: radius.pill, backgroundColor: colors.accentTint, boxShadow: shadows.glow },
}));
