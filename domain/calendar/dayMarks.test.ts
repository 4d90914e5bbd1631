import { randomUUID } from 'node:crypto';

import { CALENDAR_LAYERS, removeLayers } from './dayContents';
import { getDayMarks } from './dayMarks';
import {
  buildDayContents,
  buildDeviceOccurrence,
  buildOccurrence,
  buildSpan,
} from '../../test/support/dayContents';
import { buildDiaryEntry, buildGoal, buildTodo } from '../../test/support/rows';

const date = '2027-01-07';
const fullDay = buildDayContents(date, {
  occurrences: [buildOccurrence({ date }), buildOccurrence({ date })],
  todos: [buildTodo({ due_date: date })],
  laterRounds: [{ todo: buildTodo(), date }],
  deadlines: [buildGoal({ deadline: date })],
  diaryEntry: buildDiaryEntry(randomUUID(), { date, mood: 4 }),
  completion: { doneCount: 1, totalCount: 4 },
});

describe('getDayMarks', () => {
  test('has at most three dots, in a fixed order', () => {
    expect(getDayMarks(fullDay).dots).toEqual(['event', 'todo', 'diary']);
  });

  test('fills the ring by the share of routines done', () => {
    expect(getDayMarks(fullDay).ringProgress).toBe(0.25);
  });

  test('describes every mark', () => {
    expect(getDayMarks(fullDay).descriptions.join(', ')).toBe(
      '2 events, 1 to-do, 1 repeating to-do, diary entry, 1 of 4 routines done, 1 goal deadline',
    );
  });

  test('draws nothing for hidden layers', () => {
    expect(getDayMarks(removeLayers(fullDay, CALENDAR_LAYERS))).toEqual(
      getDayMarks(buildDayContents(date)),
    );
  });

  test.each([
    ['08:45', 0],
    ['11:00', 2 / 7],
    ['16:00', 1],
    ['22:00', 1],
  ])('an event from 08:00 to %s gives a busyness of %d', (end_time, expected) => {
    const occurrences = [buildOccurrence({ start_time: '08:00', end_time })];
    expect(getDayMarks(buildDayContents(date, { occurrences })).busyness).toBe(expected);
  });

  test('gives an event of a device calendar the event dot', () => {
    const deviceOccurrences = [buildDeviceOccurrence({})];
    expect(getDayMarks(buildDayContents(date, { deviceOccurrences })).dots).toEqual(['event']);
  });

  test('gives a later round its own dot on a day without to-dos', () => {
    expect(getDayMarks({ ...fullDay, todos: [] }).dots).toEqual(['event', 'laterRound', 'diary']);
  });

  test('names an achieved goal, and adds no dot for it', () => {
    const achievements = [buildGoal({ title: 'Swim a mile' })];
    expect(getDayMarks(buildDayContents(date, { achievements }))).toMatchObject({
      dots: [],
      hasAchievement: true,
      descriptions: ['achieved Swim a mile'],
    });
  });

  test.each([
    ['2027-01-07', { isStart: true, isEnd: false }],
    ['2027-01-08', { isStart: false, isEnd: false }],
    ['2027-01-09', { isStart: false, isEnd: true }],
  ])('the band of a three-day event on %s is %j', (bandDate, expected) => {
    const occurrences = [buildSpan('Trip', '2027-01-07', '2027-01-09')];
    expect(getDayMarks(buildDayContents(bandDate, { occurrences })).band).toEqual(expected);
  });
});
