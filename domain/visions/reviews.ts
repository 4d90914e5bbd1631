import type { Instant } from '../dates/instant';
import { addDays, type DateRange, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, type Mutation } from '../records/mutations';

export const REVIEW_WINDOW_DAYS = 30;

/** `date` and the 29 days before it. */
export function getReviewWindow(date: LocalDate): DateRange {
  return { start: addDays(date, 1 - REVIEW_WINDOW_DAYS), end: date };
}

export function addReview(visionId: Id, date: LocalDate, now: Instant): Mutation {
  const id = deriveId(visionId, date);
  return putRow('vision_reviews', {
    id,
    vision_id: visionId,
    date,
    created_at: now,
    updated_at: now,
  });
}

export function removeReview(visionId: Id, date: LocalDate): Mutation {
  return deleteRow('vision_reviews', deriveId(visionId, date));
}
