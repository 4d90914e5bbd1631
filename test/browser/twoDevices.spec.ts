import { randomUUID } from 'node:crypto';

import { expectEventDays, getDayCell, getEventRow } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton } from './support/locators';
import { expectServerTodos, getRow } from './support/todos';
import { buildEvent, buildTodo } from '../support/rows';

function setOffline(pages, isOffline) {
  return Promise.all(pages.map((page) => page.context().setOffline(isOffline)));
}

async function addLineAndStep(page, line, step) {
  await getRow(page, 'Shopping').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(`Corner shop\n${line}`);
  await getButton(page, 'Add a step').click();
  await page.getByRole('textbox', { name: 'Step 2' }).fill(step);
  await getButton(page, 'Save to-do').click();
  await expect(getButton(page, 'Add a step')).toBeHidden();
}

async function openOccurrence(page, day) {
  await getDayCell(page, `${day} January`).click();
  await getEventRow(page, 'Choir').click();
}

test('a to-do keeps the lines and steps that two offline devices added', async ({
  page,
  account,
  openApp,
  openDevice,
}) => {
  const checklist = [{ id: randomUUID(), title: 'Milk' }];
  const todo = buildTodo({ title: 'Shopping', due_date: TODAY, note: 'Corner shop', checklist });
  await account.client.pushRows({ todos: [todo] });
  await openApp('/todos');
  const otherPage = await openDevice('/todos');
  await Promise.all([page, otherPage].map((device) => getRow(device, 'Shopping').waitFor()));
  await setOffline([page, otherPage], true);

  await addLineAndStep(page, 'Take a bag', 'Insulin');
  await addLineAndStep(otherPage, 'Shuts at six', 'Bread');
  await setOffline([page, otherPage], false);

  await expectServerTodos(account, [
    {
      note: 'Corner shop\nTake a bag\nShuts at six',
      checklist: [{ title: 'Milk' }, { title: 'Insulin' }, { title: 'Bread' }],
    },
  ]);
});

test('a deleted occurrence stays deleted after a rename of the following on another device', async ({
  page,
  account,
  openApp,
  openDevice,
}) => {
  const series = buildEvent({ title: 'Choir', date: TODAY, rrule: 'FREQ=WEEKLY;COUNT=4' });
  await account.client.pushRows({ events: [series] });
  await openApp('/calendar');
  const otherPage = await openDevice('/calendar');
  await setOffline([otherPage], true);

  await openOccurrence(otherPage, 21);
  await getButton(otherPage, 'Delete event').click();
  await chooseOption(otherPage, 'Delete a repeating event', 'This event');
  await openOccurrence(page, 14);
  await getButton(page, 'Edit event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Band');
  await getButton(page, 'Save event').click();
  await chooseOption(page, 'Change a repeating event', 'This and following');
  await expect.poll(() => account.client.readRows('events')).toHaveLength(2);
  await setOffline([otherPage], false);

  await getDayCell(otherPage, '28 January').click();
  await expect(getEventRow(otherPage, 'Band')).toBeVisible();
  await expectEventDays(otherPage, [7, 14, 28]);
});
