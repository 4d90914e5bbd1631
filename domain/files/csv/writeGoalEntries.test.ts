import { ImportAccount } from '../../../test/support/ImportAccount';
import { buildGoal, buildGoalEntry, buildVision } from '../../../test/support/rows';

const vision = buildVision();
const goal = buildGoal({ vision_id: vision.id, title: 'Save', target_amount: 5000, unit: '£' });
const entries = [
  buildGoalEntry({ goal_id: goal.id, date: '2027-01-06', amount: -20.5, note: '=repair' }),
  buildGoalEntry({ goal_id: goal.id, date: '2027-01-05', amount: 500 }),
];

const exportFile = (kind) =>
  new ImportAccount()
    .addRows({ visions: [vision], goals: [goal], goal_entries: entries })
    .exportFile(kind);

test('exports entries by date, with amounts as numbers and notes as text', () => {
  expect(exportFile('goal-entries').trim().split('\r\n')).toEqual([
    'Date,Goal,Measure,Amount,Unit,Note',
    '2027-01-05,Save,total,500,£,',
    `2027-01-06,Save,total,-20.5,£,"'=repair"`,
  ]);
});

test('a backup holds the target and the entries', () => {
  expect(JSON.parse(exportFile('backup')).tables).toMatchObject({
    goals: [{ target_amount: 5000, unit: '£' }],
    goal_entries: [{ amount: -20.5 }, { amount: 500 }],
  });
});
