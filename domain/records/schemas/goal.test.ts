import { buildGoal } from '../../../test/support/rows';
import { parseRow } from '../validation';

const parseGoal = (fields) => parseRow('goals', { ...buildGoal(), ...fields });

describe('goalSchema', () => {
  test('rejects a deadline before the start', () => {
    expect(parseGoal({ start_date: '2027-03-02', deadline: '2027-03-01' }).errors).toEqual({
      deadline: 'The deadline must be on or after the start date.',
    });
  });

  test('accepts a deadline on the start date', () => {
    expect(parseGoal({ start_date: '2027-03-01', deadline: '2027-03-01' }).ok).toBe(true);
  });

  test.each(['', '   ', 'a'.repeat(81)])('rejects the title "%s"', (title) => {
    expect(parseGoal({ title }).errors).toHaveProperty('title');
  });

  test('keeps a title of 79 letters and an emoji whole', () => {
    const title = `${'a'.repeat(79)}😀`;
    expect(parseGoal({ title: ` ${title} ` }).value.title).toBe(title);
  });

  test('clears the completion of an active goal', () => {
    const result = parseGoal({
      completed_at: '2027-02-01T10:00:00.000Z',
      completed_on: '2027-02-01',
    });
    expect(result.value).toMatchObject({ completed_at: null, completed_on: null });
  });

  test('keeps the completion of a goal that is edited later', () => {
    const completion = {
      status: 'achieved',
      completed_at: '2027-02-01T23:30:00.000Z',
      completed_on: '2027-02-02',
    };
    expect(
      parseGoal({ ...completion, updated_at: '2027-06-01T00:00:00.000Z' }).value,
    ).toMatchObject(completion);
  });
});
