import { MAX_TITLE_LENGTH } from '@domain/text/text';

import { expect, test, TODAY } from './support/fixtures';
import { listLayoutFaults } from './support/layout';
import { chooseOption, getButton } from './support/locators';
import { buildSampleAccount } from '../../dev/sample/buildSampleAccount';
import { listScreens } from '../support/screens';

const TITLED_TABLES = ['visions', 'goals', 'routines', 'events', 'todos', 'todo_lists'];

test.use({ viewport: { width: 320, height: 568 } });

async function seedLongTitles(account) {
  const rows = buildSampleAccount(account.user.id, TODAY);
  for (const row of TITLED_TABLES.flatMap((table) => rows[table])) {
    row.title = row.title.padEnd(MAX_TITLE_LENGTH, ' before Wednesday afternoon').trim();
  }
  await account.client.pushRows(rows);
  return rows;
}

test('every screen holds the longest titles without a layout fault', async ({
  page,
  account,
  openApp,
}) => {
  test.slow();
  const rows = await seedLongTitles(account);
  await openApp();

  for (const { path, heading } of listScreens(rows)) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading }).first(), path).toBeVisible();
    await expect.poll(() => listLayoutFaults(page), path).toEqual([]);
  }
});

test('the date picker gives each day a full target', async ({ page, openApp }) => {
  await openApp('/events/new');
  await getButton(page, 'Date: Today').click();
  await page.getByRole('radiogroup', { name: 'Day' }).waitFor();

  expect(await listLayoutFaults(page)).toEqual([]);
});

test('the weekday picker gives each day a full target', async ({ page, account, openApp }) => {
  await seedLongTitles(account);
  await openApp('/routines/new');
  await getButton(page, 'Frequency: Every day').click();
  await chooseOption(page, 'Frequency', 'On chosen weekdays');
  await page.getByRole('group', { name: 'Days' }).waitFor();

  expect(await listLayoutFaults(page)).toEqual([]);
});

test('an empty Plan shows its button above the Completed button', async ({ page, openApp }) => {
  await openApp('/plan');
  const button = await getButton(page, 'Write your first vision').boundingBox();
  const completedButton = await getButton(page, 'Completed goals').boundingBox();

  expect(button.y + button.height).toBeLessThan(completedButton.y);
});

test('a long vision title leaves room for the goal of a routine', async ({
  page,
  account,
  openApp,
}) => {
  await seedLongTitles(account);
  await openApp('/routines');

  await expect(
    page.getByText('Run a marathon before We… / Finish a half marathon').first(),
  ).toBeVisible();
});

test('an empty prompt shows its whole message', async ({ page, openApp }) => {
  await openApp('/year-in-review');
  const message = page.getByText('Goals you achieve or let go');

  expect(await message.evaluate((text) => text.scrollHeight - text.clientHeight)).toBe(0);
});
