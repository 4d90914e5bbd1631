import { createEventFields } from './eventFields';
import { buildEventTemplates, suggestTemplates } from './templates';
import { buildEvent, buildGoal } from '../../test/support/rows';

const EMPTY_DRAFT = createEventFields('2027-02-01', '2027-01-07', '09:00');
const DAY_SHIFT = {
  title: 'Day shift',
  start_time: '07:30',
  end_time: '20:00',
  location: 'Ward 4',
  color: 'teal',
};

function listSuggestions(events, fields, activeGoals = []) {
  const templates = buildEventTemplates(
    events.map((event) => buildEvent(event)),
    activeGoals,
  );
  return suggestTemplates(templates, { ...EMPTY_DRAFT, ...fields });
}

test.each(['da', 'SHIFT', 'Day shift'])('"%s" offers the color, times and place', (title) => {
  expect(listSuggestions([DAY_SHIFT], { title })).toMatchObject([DAY_SHIFT]);
});

test.each(['d', 'hift'])('"%s" offers nothing', (title) => {
  expect(listSuggestions([DAY_SHIFT], { title })).toEqual([]);
});

test('a title is offered once, as it was created last', () => {
  const events = [
    { ...DAY_SHIFT, location: 'Ward 9', created_at: '2027-01-02T00:00:00.000Z' },
    { ...DAY_SHIFT, created_at: '2027-01-01T00:00:00.000Z' },
  ];
  expect(listSuggestions(events, { title: 'day' })).toMatchObject([{ location: 'Ward 9' }]);
});

test('a template that the draft already has is not offered', () => {
  expect(listSuggestions([DAY_SHIFT], DAY_SHIFT)).toEqual([]);
});

test('an event that was split at midnight is offered whole', () => {
  const times = { start_time: '22:00', end_time: '23:59', continuation_end_time: '06:00' };
  const events = [{ title: 'Night shift', ...times }];
  expect(listSuggestions(events, { title: 'night' })).toMatchObject([times]);
});

test('a goal is offered only while it is active', () => {
  const goal = buildGoal();
  const events = [{ ...DAY_SHIFT, goal_id: goal.id }];
  expect(listSuggestions(events, { title: 'day' }, [goal])).toMatchObject([{ goal_id: goal.id }]);
  expect(listSuggestions(events, { title: 'day' })).toMatchObject([{ goal_id: null }]);
});
