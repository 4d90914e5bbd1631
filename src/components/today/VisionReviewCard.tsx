import Check from '@lucide/icons/icons/check';
import Flag from '@lucide/icons/icons/flag';
import { View } from 'react-native';

import { VisionCover } from '@/components/visions/VisionCover';
import { selectVisionGoals } from '@/db/selectors/goals';
import { selectIsReviewed, selectRecentReviewCount } from '@/db/selectors/visionReviews';
import { useAppSelector } from '@/hooks/store';
import { useIsSmallWindow } from '@/hooks/today/useIsSmallWindow';
import { useCommit } from '@/hooks/useCommit';
import { getNow, useToday } from '@/shared/clock';
import { getCardFrame } from '@/shared/components/Card';
import { MetaItem } from '@/shared/components/MetaItem';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { darkVisionColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { getEarliestDate, type LocalDate } from '@domain/dates/localDate';
import { getExcerpt } from '@domain/diary/body';
import type { Vision } from '@domain/records/types';
import { addReview, removeReview, REVIEW_WINDOW_DAYS } from '@domain/visions/reviews';
import { getVisionColor } from '@domain/visions/visionColor';

type VisionReviewCardProps = { vision: Vision; date: LocalDate; width: number };

/** A tap marks the vision as reviewed on `date`, and a second tap removes the review. */
export function VisionReviewCard({ vision, date, width }: VisionReviewCardProps) {
  const styles = useStyles();
  const today = useToday();
  const commit = useCommit();
  const isSmallWindow = useIsSmallWindow();
  const isReviewed = useAppSelector((state) => selectIsReviewed(state, vision.id, date));
  const reviewCount = useAppSelector((state) =>
    selectRecentReviewCount(state, vision.id, getEarliestDate(date, today)),
  );
  const nearestGoal = useAppSelector((state) =>
    selectVisionGoals(state, vision.id).find(({ status }) => status === 'active'),
  );
  const description = getExcerpt(vision.description ?? '');
  const canReview = date <= today;
  const color = darkVisionColors[getVisionColor(vision)];

  const toggleReview = () =>
    commit([isReviewed ? removeReview(vision.id, date) : addReview(vision.id, date, getNow())]);

  const cover = (
    <VisionCover vision={vision} style={styles.cover}>
      {description !== '' && (
        <Text variant="quote" numberOfLines={isSmallWindow ? 1 : 2} style={styles.description}>
          {description}
        </Text>
      )}
      {nearestGoal && <MetaItem icon={Flag} label={nearestGoal.title} tone="text" />}
      {isReviewed && (
        <MetaItem
          icon={Check}
          label={date === today ? 'Reviewed today' : 'Reviewed'}
          color={color}
        />
      )}
      {!isReviewed && canReview && <MetaItem label="Tap to review" color={color} />}
      <Text variant="detail" tone="secondary">
        {`${reviewCount} of the last ${REVIEW_WINDOW_DAYS} days`}
      </Text>
    </VisionCover>
  );

  if (!canReview) return <View style={[styles.card, { width }]}>{cover}</View>;
  return (
    <Touchable haptic="impact" onPress={toggleReview} style={[styles.card, { width }]}>
      {cover}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: {
    ...getCardFrame(colors),
    outlineOffset: -1,
  },
  cover: { flexGrow: 1, paddingVertical: spacing.ms },
  description: { marginBottom: spacing.xs, fontSize: 14, lineHeight: 19 },
}));
