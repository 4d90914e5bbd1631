import { useStars } from '@/hooks/goals/useStars';
import { Constellations } from '@/shared/art/sky/Constellations';
import { HORIZON_HEIGHT, NightSky } from '@/shared/art/sky/NightSky';
import { spacing } from '@/theme/tokens';
import type { CompletedGoal } from '@domain/goals/completedGoals';
import type { YearActivity } from '@domain/goals/yearActivity';
import { formatCount } from '@domain/text/text';

import { SHARE_ART_HEIGHT } from './ShareCard';
import { ShareSheet, useShareCardWidth } from './ShareSheet';
import { listYearFigures } from './YearHighlights';

type YearShareSheetProps = {
  year: number;
  achievedGoals: readonly CompletedGoal[];
  activity: YearActivity;
  onClose: () => void;
};

export function YearShareSheet({ year, achievedGoals, activity, onClose }: YearShareSheetProps) {
  const stars = useStars(achievedGoals, {
    left: spacing.xl,
    top: spacing.xl,
    right: useShareCardWidth() - spacing.xl,
    bottom: SHARE_ART_HEIGHT - HORIZON_HEIGHT - spacing.sm,
  });
  const activeDayCount = activity.checkCounts.size;

  return (
    <ShareSheet
      title="Share this year"
      fileName={`waylight-year-${year}.png`}
      content={{
        art: (
          <NightSky style={{ height: SHARE_ART_HEIGHT }}>
            <Constellations stars={stars} />
          </NightSky>
        ),
        color: 'gold',
        overline: `My ${year}`,
        title: stars.length > 0 ? `${formatCount(stars.length, 'goal')} achieved` : 'On my way',
        detail:
          activeDayCount > 0
            ? `I showed up on ${formatCount(activeDayCount, 'day')}`
            : 'One step at a time',
        figures: listYearFigures(activity),
      }}
      onClose={onClose}
    />
  );
}
