import { assignLanes, layOutTitles } from './cellTitles';
import { buildDayContents, buildOccurrence, buildSpan } from '../../test/support/dayContents';

const WEEK = { start: '2027-02-01', end: '2027-02-07' };
const course = buildSpan('Course', '2027-01-30', '2027-02-02');
const visit = buildSpan('Visit', '2027-02-02', '2027-02-04');
const trip = buildSpan('Trip', '2027-02-04', '2027-02-10');
const lanes = assignLanes([course, visit, trip]);

function layOutDay(date, occurrences, maxLineCount = 4) {
  return layOutTitles(buildDayContents(date, { occurrences }), WEEK, lanes, maxLineCount);
}

const buildMeetings = (length) => Array.from({ length }, () => buildOccurrence({}));

describe('assignLanes', () => {
  test('separates overlapping spans and reuses a free lane', () => {
    expect([course, visit, trip].map(({ key }) => lanes.get(key))).toEqual([0, 1, 0]);
  });
});

describe('layOutTitles', () => {
  test('restarts a bar on the first day of the week', () => {
    expect(layOutDay('2027-02-01', [course]).titles).toMatchObject([
      { text: 'Course', columnCount: 2 },
    ]);
  });

  test('ends a bar on the last day of the week', () => {
    expect(layOutDay('2027-02-04', [visit, trip]).titles[0]).toMatchObject({
      text: 'Trip',
      columnCount: 4,
    });
  });

  test('leaves room for a bar that an earlier cell draws', () => {
    const { titles } = layOutDay('2027-02-03', [visit, ...buildMeetings(1)]);
    expect(titles.map(({ kind }) => kind)).toEqual(['spacer', 'spacer', 'event']);
  });

  test('wraps titles while lines are unused', () => {
    const { titles } = layOutDay('2027-02-03', buildMeetings(3));
    expect(titles.map(({ lineCount }) => lineCount)).toEqual([2, 1, 1]);
  });

  test('counts the titles that do not fit', () => {
    expect(layOutDay('2027-02-02', [course, visit, ...buildMeetings(2)], 2).hiddenCount).toBe(3);
  });
});
