import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '@domain/collections';
import { isInRange, listMonths, type LocalDate } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { getReviewWindow } from '@domain/visions/reviews';

import { selectActiveVisions } from './visions';
import type { Records } from '../buckets';
import type { RootState } from '../store';

const groupWindowReviews = weakMapMemoize((buckets: Records['vision_reviews'], date: LocalDate) => {
  const range = getReviewWindow(date);
  const reviews = listMonths(range)
    .flatMap((month) => Object.values(buckets[month] ?? {}))
    .filter((review) => isInRange(review.date, range));
  return groupBy(reviews, (review) => review.vision_id);
});

function selectWindowReviews(state: RootState, visionId: Id, date: LocalDate) {
  return groupWindowReviews(state.records.vision_reviews, date).get(visionId) ?? [];
}

/** The number of days reviewed among `date` and the 29 days before it. */
export function selectRecentReviewCount(state: RootState, visionId: Id, date: LocalDate): number {
  return selectWindowReviews(state, visionId, date).length;
}

export function selectIsReviewed(state: RootState, visionId: Id, date: LocalDate): boolean {
  return selectWindowReviews(state, visionId, date).some((review) => review.date === date);
}

export function selectReviewedVisionCount(state: RootState, date: LocalDate): number {
  return selectActiveVisions(state).filter(({ id }) => selectIsReviewed(state, id, date)).length;
}
