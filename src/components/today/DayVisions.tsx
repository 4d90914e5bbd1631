import { FlatList, StyleSheet } from 'react-native';

import { selectReviewedVisionCount } from '@/db/selectors/visionReviews';
import { selectActiveVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { Section } from '@/shared/components/Section';
import { useContentWidth } from '@/shared/useContentWidth';
import { useIsWideWindow } from '@/shared/useIsWideWindow';
import { spacing } from '@/theme/tokens';
import type { LocalDate } from '@domain/dates/localDate';

import { FirstVisionPrompt } from './FirstVisionPrompt';
import { VisionReviewCard } from './VisionReviewCard';

const MAX_CARD_WIDTH = 340;

/** Leaves the edge of the next card in view. */
const CARD_WIDTH_RATIO = 0.84;

/** Cards that all fit share the whole width. */
function getCardWidth(contentWidth: number, cardCount: number): number {
  const sharedWidth = (contentWidth + spacing.ms) / cardCount - spacing.ms;
  return Math.max(sharedWidth, Math.min(contentWidth * CARD_WIDTH_RATIO, MAX_CARD_WIDTH));
}

type DayVisionsProps = { date: LocalDate };

/** One scrolling line of cards, so that any number of visions leaves the routines in view. */
export function DayVisions({ date }: DayVisionsProps) {
  const today = useToday();
  const visions = useAppSelector(selectActiveVisions);
  const reviewedCount = useAppSelector((state) => selectReviewedVisionCount(state, date));
  const contentWidth = useContentWidth();
  const isWide = useIsWideWindow();

  if (visions.length === 0) {
    return (
      <Section title="Visions">
        <FirstVisionPrompt />
      </Section>
    );
  }

  const cardWidth = getCardWidth(contentWidth, visions.length);
  const isFuture = date > today;
  return (
    <Section
      title="Visions"
      detail={isFuture ? undefined : `${reviewedCount} of ${visions.length} reviewed`}
    >
      <FlatList
        horizontal
        data={visions}
        renderItem={({ item }) => <VisionReviewCard vision={item} date={date} width={cardWidth} />}
        initialNumToRender={Math.ceil(contentWidth / cardWidth)}
        maxToRenderPerBatch={1}
        windowSize={5}
        // Cards for a future date are not focusable, so the keyboard needs the list itself.
        tabIndex={isFuture ? 0 : undefined}
        showsHorizontalScrollIndicator={isWide}
        snapToInterval={cardWidth + spacing.ms}
        decelerationRate="fast"
        style={styles.list}
        contentContainerStyle={styles.cards}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  cards: { flexGrow: 1, gap: spacing.ms, paddingHorizontal: spacing.md },
});
