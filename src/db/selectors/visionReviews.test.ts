import { putRow } from '@domain/records/mutations';

import { selectRecentReviewCount } from './visionReviews';
import { buildReview, buildVision } from '../../../test/support/rows';
import { commitMutations } from '../commitMutations';
import { createAppStore } from '../store';

describe('selectRecentReviewCount', () => {
  test('counts the date and the 29 days before it, across three months', () => {
    const vision = buildVision();
    const store = createAppStore();
    const dates = ['2027-01-30', '2027-01-31', '2027-02-10', '2027-03-01', '2027-03-02'];
    store.dispatch(
      commitMutations(dates.map((date) => putRow('vision_reviews', buildReview(vision, date)))),
    );
    expect(selectRecentReviewCount(store.getState(), vision.id, '2027-03-01')).toBe(3);
  });
});
