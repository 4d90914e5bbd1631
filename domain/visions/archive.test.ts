import { archiveVision } from './archive';
import { buildGoal, buildVision } from '../../test/support/rows';
import { updateRow } from '../records/mutations';

describe('archiveVision', () => {
  const vision = buildVision();

  test('archives a vision whose goals are all closed', () => {
    const goals = [buildGoal({ status: 'achieved' }), buildGoal({ status: 'abandoned' })];
    expect(archiveVision(vision, goals)).toEqual({
      ok: true,
      mutations: [updateRow('visions', vision.id, { archived: true })],
    });
  });

  test('refuses while goals are active, and counts them', () => {
    const goals = [buildGoal(), buildGoal(), buildGoal({ status: 'achieved' })];
    expect(archiveVision(vision, goals)).toEqual({
      ok: false,
      message: expect.stringContaining('2 goals under way'),
    });
  });
});
