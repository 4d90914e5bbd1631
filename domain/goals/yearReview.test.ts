import { buildYearReview, listReviewYears, summarizeChecks } from './yearReview';
import { buildGoal, buildRoutine, buildVision } from '../../test/support/rows';

const [running, language] = [buildVision(), buildVision()];
const goals = [
  [language, '2027-12-31'],
  [running, '2027-01-31'],
  [running, '2027-01-01'],
  [language, '2026-12-31'],
].map(([vision, completed_on]) =>
  buildGoal({ vision_id: vision.id, status: 'achieved', completed_on }),
);

describe('buildYearReview', () => {
  test('assigns the goals of the year to twelve months', () => {
    expect(buildYearReview(goals, 2027).byMonth.map((month) => month.goals.length)).toEqual([
      2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1,
    ]);
  });

  test('orders visions by their number of goals', () => {
    expect(buildYearReview(goals, 2027).byVision.map(({ visionId }) => visionId)).toEqual([
      running.id,
      language.id,
    ]);
  });
});

describe('listReviewYears', () => {
  test('is the current year for an empty account', () => {
    expect(listReviewYears([], [], '2027-05-01')).toEqual([2027]);
  });

  test('reaches back to the earliest year of any completion or routine', () => {
    expect(
      listReviewYears(goals, [buildRoutine({ start_date: '2024-06-01' })], '2028-05-01'),
    ).toEqual([2028, 2027, 2026, 2025, 2024]);
  });
});

describe('summarizeChecks', () => {
  test('totals the checks and finds the busiest month', () => {
    const counts = new Map([
      ['2027-01-01', 1],
      ['2027-01-02', 1],
      ['2027-03-05', 3],
    ]);
    expect(summarizeChecks(counts)).toEqual({
      checkCount: 5,
      activeDayCount: 3,
      busiestMonth: '2027-03',
    });
  });
});
