import { randomUUID } from 'node:crypto';

import { createChecklistItem, retitleChecklistItem } from './checklist';
import { buildTodo } from '../../test/support/rows';
import { parseRow } from '../records/validation';

const buildItem = (title) => createChecklistItem(randomUUID(), title);

test('typed text is kept as it is, with its trailing space', () => {
  const item = buildItem('Sun');
  expect(retitleChecklistItem(item, 'Sun ', randomUUID)).toEqual([{ ...item, title: 'Sun ' }]);
});

test('pasted lines become one item each', () => {
  const items = retitleChecklistItem(buildItem(''), '- Towel\n\n- Charger', randomUUID);
  expect(items.map((item) => item.title)).toEqual(['Towel', 'Charger']);
});

test('a pasted line marked [x] is a done item', () => {
  const items = retitleChecklistItem(buildItem(''), '[x] Towel\n[ ] Charger', randomUUID);
  expect(items.map((item) => item.done)).toEqual([true, false]);
});

test('the schema drops blank items', () => {
  const item = buildItem('Towel');
  expect(buildTodo({ checklist: [item, buildItem('  ')] }).checklist).toEqual([item]);
});

test('the schema rejects an overlong item', () => {
  const result = parseRow('todos', { ...buildTodo(), checklist: [buildItem('a'.repeat(81))] });
  expect(result.errors).toEqual({ checklist: 'Keep it to 80 characters or fewer.' });
});
