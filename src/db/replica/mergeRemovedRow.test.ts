import { stampInsertion } from '@domain/sync/rowStamps';

import { mergeRemovedRow } from './mergeRemovedRow';
import { StampIndex } from './StampIndex';
import { buildTodo } from '../../../test/support/rows';
import { RecordsTransaction } from '../RecordsTransaction';

test('an older copy of a round does not replace an edit that the round has inherited since', () => {
  const row = buildTodo({ title: 'Shop', updated_at: '2027-01-08T11:00:00.000Z' });
  const buildStamps = (title) => ({ ...stampInsertion('todos', row), field_stamps: { title } });
  const entry = { table: 'todos', row, stamps: buildStamps('2027-01-08T12:00:00.000Z') };
  const stampIndex = new StampIndex([]);
  stampIndex.setStamps({ table: 'todos', id: row.id }, buildStamps('2027-01-08T13:00:00.000Z'));
  const currentRow = { ...row, title: 'Market' };
  const transaction = new RecordsTransaction({ todos: {} });
  mergeRemovedRow(entry, currentRow, transaction, stampIndex);
  expect(transaction.getRow('todos', row.id).title).toBe('Market');
});
