import { expect, test, TODAY } from './support/fixtures';
import { getButton } from './support/locators';
import {
  buildDiaryEntry,
  buildEvent,
  buildGoal,
  buildRoutine,
  buildTodo,
  buildVision,
} from '../support/rows';

test('shows a count badge for each of the six kinds', async ({ page, account, openApp }) => {
  const vision = buildVision();
  const goal = buildGoal({ vision_id: vision.id });
  await account.client.pushRows({
    visions: [vision, buildVision({ archived: true })],
    goals: [goal],
    routines: [buildRoutine({ goal_id: goal.id })],
    events: [buildEvent(), buildEvent({ rrule: 'FREQ=DAILY' })],
    todos: [buildTodo(), buildTodo(), buildTodo({ done: true })],
    diary_entries: [buildDiaryEntry(account.user.id, { date: '2021-05-04', body: 'Rain.' })],
  });
  await openApp('/info');

  for (const name of ['Visions 2', 'Goals 1', 'Routines 1', 'Events 2', 'To-dos 3', 'Diary 1']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('prompts for a first item in each empty list', async ({ page, openApp }) => {
  await openApp('/info');

  for (const name of ['Visions 0', 'Goals 0', 'Events 0', 'Diary 0']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name: /your first/ })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('restores an archived vision', async ({ page, account, openApp }) => {
  await account.client.pushRows({ visions: [buildVision({ archived: true })] });
  await openApp('/visions');
  await page.getByRole('button', { name: 'Restore Run a marathon' }).click();

  await expect(page.getByRole('heading', { name: 'On your plan' })).toBeVisible();
  await expect.poll(() => account.client.readRows('visions')).toMatchObject([{ archived: false }]);
});

test('deletes a goal after a confirmation', async ({ page, account, openApp }) => {
  const vision = buildVision();
  await account.client.pushRows({
    visions: [vision],
    goals: [buildGoal({ vision_id: vision.id })],
  });
  await openApp('/goals');
  await page.getByRole('button', { name: 'Delete Finish a half marathon' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No goals yet')).toBeVisible();
});

test('undoes the deletion of a diary entry with Ctrl+Z', async ({ page, account, openApp }) => {
  await account.client.pushRows({
    diary_entries: [buildDiaryEntry(account.user.id, { date: TODAY, body: 'Frost on the path.' })],
  });
  await openApp('/diary');
  await page.getByRole('button', { name: /Frost on the path/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+z');

  await expect(page.getByRole('button', { name: /Frost on the path/ })).toBeVisible();
});

test('reveals Delete with a swipe that does not open the row', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ visions: [buildVision()] });
  await openApp('/visions');
  const row = page.getByRole('button', { name: /^Run a marathon/ });
  await row.dragTo(row, {
    sourcePosition: { x: 200, y: 20 },
    targetPosition: { x: 80, y: 20 },
    steps: 10,
    force: true,
  });
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Delete “Run a marathon”?');
});

test('filters a list by title and note, ignoring accents', async ({ page, account, openApp }) => {
  await account.client.pushRows({
    events: [
      buildEvent({ title: 'Café with Ana' }),
      buildEvent({ title: 'Book club', note: 'At the cafe' }),
      buildEvent(),
    ],
  });
  await openApp('/events');
  await page.getByRole('searchbox', { name: 'Search events' }).fill('CAFE');

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('button', { name: /Physio/ })).toHaveCount(0);
});

test('tabs through recycled rows in their visible order', async ({ page, account, openApp }) => {
  const visions = ['Alps', 'Baking', 'Cello'].map((title) => buildVision({ title }));
  await account.client.pushRows({
    visions: [{ ...visions[0], archived: true }, ...visions.slice(1)],
  });
  await openApp('/visions');
  await page.getByRole('button', { name: 'Restore Alps' }).click();
  await page.getByRole('searchbox').focus();

  for (const { title } of visions) {
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: `Delete ${title}` })).toBeFocused();
  }
});

test.describe('search', () => {
  test('finds all six kinds', async ({ page, account, openApp }) => {
    const vision = buildVision({ description: 'Finish in Porto' });
    const goal = buildGoal({ vision_id: vision.id, title: 'Enter the Porto race' });
    await account.client.pushRows({
      visions: [vision],
      goals: [goal],
      routines: [buildRoutine({ goal_id: goal.id, title: 'Save for Porto' })],
      events: [buildEvent({ location: 'Porto' })],
      todos: [buildTodo({ note: 'Before Porto' })],
      diary_entries: [buildDiaryEntry(account.user.id, { date: TODAY, body: 'Dreamt of Porto.' })],
    });
    await openApp('/info');
    await page.getByRole('button', { name: 'Search everything' }).click();
    await page.getByRole('searchbox').fill('porto');

    await expect(page.getByRole('radio')).toHaveText([
      'All 6',
      'Visions 1',
      'Goals 1',
      'Routines 1',
      'Events 1',
      'To-dos 1',
      'Diary 1',
    ]);
  });

  test('shows a late match in context and opens its entry', async ({ page, account, openApp }) => {
    const body = `${'A quiet morning. '.repeat(300)}Then a heron landed by the lock.`;
    await account.client.pushRows({
      diary_entries: [buildDiaryEntry(account.user.id, { date: '2022-03-05', body })],
    });
    await openApp('/search');
    await page.getByRole('searchbox').fill('heron');
    await page.getByRole('button', { name: /….*Then a heron landed by the lock/ }).click();

    await expect(page).toHaveURL('/diary/2022-03-05');
  });

  test('expands one kind with "See all"', async ({ page, account, openApp }) => {
    await account.client.pushRows({
      visions: [buildVision()],
      todos: Array.from({ length: 7 }, () => buildTodo()),
    });
    await openApp('/search');
    await page.getByRole('searchbox').fill('run');
    await page.getByRole('button', { name: 'See all 7' }).click();

    await expect(page.getByRole('button', { name: /Buy running socks/ })).toHaveCount(7);
  });

  test('says when nothing matches', async ({ page, openApp }) => {
    await openApp('/search');
    await page.getByRole('searchbox').fill('(.*');

    await expect(page.getByText('Nothing found')).toBeVisible();
  });
});
