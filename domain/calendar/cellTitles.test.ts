import { assignLanes, groupTitles, layOutTitles } from './cellTitles';
import { getItemTitle } from './items';
import {
  buildDayContents,
  buildDeviceOccurrence,
  buildOccurrence,
  buildSpan,
} from '../../test/support/dayContents';
import { buildGoal, buildTodo } from '../../test/support/rows';

const WEEK = { start: '2027-02-01', end: '2027-02-07' };
const course = buildSpan('Course', '2027-01-30', '2027-02-02');
const visit = buildSpan('Visit', '2027-02-02', '2027-02-04');
const trip = buildSpan('Trip', '2027-02-04', '2027-02-10');
const lanes = assignLanes([course, visit, trip]);

function layOutDay(date, contents, maxLineCount = 4) {
  return layOutTitles(buildDayContents(date, contents), WEEK, lanes, maxLineCount);
}

const listTitles = ({ lines }) => lines.map((line) => line && getItemTitle(line.item));

const buildMeetings = (length) => Array.from({ length }, () => buildOccurrence({ title: 'Call' }));

describe('assignLanes', () => {
  test('separates overlapping spans and reuses a free lane', () => {
    expect([course, visit, trip].map(({ key }) => lanes.get(key))).toEqual([0, 1, 0]);
  });
});

describe('layOutTitles', () => {
  test('restarts a bar on the first day of the week', () => {
    expect(layOutDay('2027-02-01', { occurrences: [course] }).lines[0].columnCount).toBe(2);
  });

  test('names a goal once on a deadline that is also its achievement', () => {
    const goals = [buildGoal({ title: 'Midterm' })];
    const contents = { achievements: goals, deadlines: goals };
    expect(listTitles(layOutDay('2027-02-03', contents))).toEqual(['Midterm']);
  });

  test('puts a repeating device event after one-off events', () => {
    const standUp = {
      ...buildDeviceOccurrence({ title: 'Stand-up', start_time: '08:00' }),
      isRepeating: true,
    };
    const contents = { occurrences: buildMeetings(1), deviceOccurrences: [standUp] };
    expect(listTitles(layOutDay('2027-02-03', contents))).toEqual(['Call', 'Stand-up']);
  });

  test('names an overnight event on its first day only', () => {
    const continuation = { ...buildOccurrence(), firstPart: buildOccurrence() };
    expect(layOutDay('2027-02-03', { occurrences: [continuation] }).lines).toEqual([]);
  });

  test('ends a bar on the last day of the week', () => {
    expect(layOutDay('2027-02-04', { occurrences: [visit, trip] }).lines[0].columnCount).toBe(4);
  });

  test('keeps the lane of a bar that an earlier cell draws', () => {
    const { lines } = layOutDay('2027-02-03', { occurrences: [visit] });
    expect(lines).toMatchObject([null, { columnCount: 0 }]);
  });

  test('fills a free lane before it hides a title', () => {
    const layout = layOutDay('2027-02-03', { occurrences: [visit, ...buildMeetings(3)] });
    expect(listTitles(layout)).toEqual(['Call', 'Visit', 'Call', 'Call']);
    expect(layout.hiddenCount).toBe(0);
  });

  test('leaves only the last line for the count of hidden titles', () => {
    const layout = layOutDay('2027-02-03', { occurrences: [visit, ...buildMeetings(4)] });
    expect(listTitles(layout)).toEqual(['Call', 'Visit', 'Call']);
    expect(layout.hiddenCount).toBe(2);
  });

  test('writes a span in its own cell if its lane does not fit', () => {
    const { lines } = layOutDay('2027-02-03', { occurrences: [visit] }, 2);
    expect(lines).toMatchObject([{ columnCount: 1 }]);
  });

  test('puts a one-off event before an earlier repeating one', () => {
    const occurrences = [
      buildOccurrence({ title: 'Stand-up', start_time: '09:00', rrule: 'FREQ=DAILY' }),
      buildOccurrence({ title: 'Dentist', start_time: '10:00' }),
    ];
    expect(listTitles(layOutDay('2027-02-03', { occurrences }))).toEqual(['Dentist', 'Stand-up']);
  });

  test('omits completed to-dos', () => {
    const todos = [buildTodo({ done: true }), buildTodo({ title: 'Pack' })];
    expect(listTitles(layOutDay('2027-02-03', { todos }))).toEqual(['Pack']);
  });
});

describe('groupTitles', () => {
  function describeGroups(date) {
    const { lines } = layOutDay(date, { occurrences: [visit, ...buildMeetings(3)] });
    return groupTitles(lines).map((group) => ({ ...group, items: group.items.map(getItemTitle) }));
  }

  test('separates a bar that spans days from the titles around it', () => {
    expect(describeGroups('2027-02-02')).toEqual([
      { firstLineIndex: 0, columnCount: 1, items: ['Call'] },
      { firstLineIndex: 1, columnCount: 3, items: ['Visit'] },
      { firstLineIndex: 2, columnCount: 1, items: ['Call', 'Call'] },
    ]);
  });

  test('omits the line of a bar that an earlier cell draws', () => {
    expect(describeGroups('2027-02-03')).toEqual([
      { firstLineIndex: 0, columnCount: 1, items: ['Call'] },
      { firstLineIndex: 2, columnCount: 1, items: ['Call', 'Call'] },
    ]);
  });
});
