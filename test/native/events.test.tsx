import { act } from '@testing-library/react-native';

import { answerDialog, fillField, openPath, pressButton } from './support/actions';
import { renderApp } from './support/renderApp';
import { SeriesCalendar } from '../support/SeriesCalendar';

test('the editor renames an occurrence and those that follow it', async () => {
  const { store } = (await renderApp()).runtime;
  const calendar = await act(async () => SeriesCalendar.create({}, store));

  await openPath(`/events/${calendar.rows[0].id}/edit?date=2027-02-15`);
  await fillField('Title', 'Band');
  await pressButton('Save event');
  await answerDialog('This and following');

  expect(calendar.listValues('title')).toEqual(['Choir', 'Choir', 'Band', 'Band']);
});
