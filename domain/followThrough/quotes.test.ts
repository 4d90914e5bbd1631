import { findQuote } from './quotes';
import { buildGoal, buildVision } from '../../test/support/rows';

const vision = buildVision({ description: 'Finish strong.' });
const buildNotedGoal = (fields) =>
  buildGoal({ title: 'Run 10 km', status: 'achieved', closing_note: 'Shoes ready.', ...fields });

test("prefers the closing note of the vision's own achieved goal", () => {
  expect(findQuote([vision], [buildNotedGoal({ vision_id: vision.id })])).toEqual({
    text: 'Shoes ready.',
    caption: 'What made “Run 10 km” work',
  });
});

test("prefers the vision's description to the note of another vision's goal", () => {
  expect(findQuote([vision], [buildNotedGoal()]).text).toBe('Finish strong.');
});

test("falls back on the note of another vision's goal", () => {
  expect(findQuote([buildVision()], [buildNotedGoal()]).text).toBe('Shoes ready.');
});

test('ignores the note of an abandoned goal', () => {
  expect(findQuote([buildVision()], [buildNotedGoal({ status: 'abandoned' })])).toBeUndefined();
});
