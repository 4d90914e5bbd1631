import { summarizeMoods } from './moods';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const ENTRIES = [
  { date: '2027-01-04', mood: 4 },
  { date: '2027-01-02', mood: null },
  { date: '2027-01-01', mood: 1 },
  { date: '2026-12-31', mood: 5 },
];

test('plots the moods within the range in date order', () => {
  expect(summarizeMoods(ENTRIES, JANUARY).points).toEqual([
    { position: 0, mood: 1 },
    { position: 0.1, mood: 4 },
  ]);
});

test('averages a long range by week', () => {
  expect(summarizeMoods(ENTRIES, { start: '2027-01-01', end: '2027-12-31' }).points).toMatchObject([
    { mood: 2.5 },
  ]);
});

test('describes the line for screen readers', () => {
  expect(summarizeMoods(ENTRIES, JANUARY).description).toBe('Moods: Good on 1 day, Rough on 1 day');
});
