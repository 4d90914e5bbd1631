import { listAxeViolations } from './support/accessibility';
import { expect, test, TODAY } from './support/fixtures';
import { chooseOption, getButton, getCheckbox } from './support/locators';
import { addTodo, expectList, getRow } from './support/todos';
import { buildTodo, buildTodoList } from '../support/rows';

const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getListTabs = (page) => page.getByRole('radiogroup', { name: 'List' }).getByRole('radio');
const getNameField = (page) => page.getByRole('textbox', { name: 'Name' });

async function editList(page, title) {
  await getButton(page, 'Lists').click();
  await getButton(page, `Edit ${title}`).click();
}

test('a view without to-dos offers no selection', async ({ page, account, openApp }) => {
  await account.client.pushRows({ todo_lists: [buildTodoList({ title: 'Garden' })] });
  await openApp('/todos');
  await expect(getButton(page, 'Lists')).toBeVisible();
  await expect(getButton(page, 'Select')).toBeHidden();
});

test('the first list adds the tabs, and quick add writes into it', async ({
  page,
  account,
  openApp,
}) => {
  await account.client.pushRows({ todos: [buildTodo({ title: 'Juggle' })] });
  await openApp('/todos?view=anytime');
  await expectList(page, ['Anytime', 'Juggle']);
  await expect(getListTabs(page)).toHaveCount(0);

  await getButton(page, 'Lists').click();
  await getNameField(page).fill('Garden');
  await chooseOption(page, 'New list', 'Save list');
  await expect(getRadio(page, 'Garden')).toBeChecked();
  await addTodo(page, 'Weed');

  await getRadio(page, 'All lists').click();
  await expectList(page, ['No list', 'Juggle', 'Garden', 'Weed']);
});

test.describe('with two lists', () => {
  const ANYTIME_LINES = ['No list', 'Juggle', 'Work', 'Pitch', 'Shopping', 'Lemons', 'Milk'];

  test.beforeEach(async ({ page, account, openApp }) => {
    const work = buildTodoList({ title: 'Work', sort_key: 'a0' });
    const shopping = buildTodoList({ title: 'Shopping', sort_key: 'a1' });
    const todos = [
      { title: 'Juggle' },
      { title: 'Pitch', list_id: work.id },
      { title: 'Invoice', list_id: work.id, due_date: TODAY },
      { title: 'Report', list_id: work.id, done: true, done_at: '2027-01-06T12:00:00Z' },
      { title: 'Lemons', list_id: shopping.id, sort_key: 'a0' },
      { title: 'Milk', list_id: shopping.id, sort_key: 'a1' },
      { title: 'Cake', list_id: shopping.id, due_date: TODAY },
    ].map(buildTodo);
    await account.client.pushRows({ todo_lists: [work, shopping], todos });
    await openApp('/todos');
    await getRadio(page, 'Anytime 4').click();
    await expectList(page, ANYTIME_LINES);
  });

  test('a tab filters every view', async ({ page }) => {
    await getRadio(page, 'Work').click();
    await expectList(page, ['Anytime', 'Pitch']);
    await getRadio(page, 'Today 1').click();
    await expectList(page, ['Today', 'Invoice']);
    await getRadio(page, 'Done').click();
    await expectList(page, ['Done yesterday', 'Report']);
  });

  test('the view, the tab and collapsed groups are kept for the next visit', async ({ page }) => {
    await getButton(page, 'Work 1').click();
    await getRadio(page, 'Shopping').click();
    await getButton(page, 'Back').click();
    await getButton(page, '2 to-dos').click();

    await expectList(page, ['Anytime', 'Lemons', 'Milk']);
    await getRadio(page, 'All lists').click();
    await expectList(page, ['No list', 'Juggle', 'Work', 'Shopping', 'Lemons', 'Milk']);
  });

  test('adding to a collapsed group expands it', async ({ page }) => {
    await getButton(page, 'Shopping 2').click();
    await addTodo(page, 'Rice #shopping');
    await expectList(page, [...ANYTIME_LINES, 'Rice']);
  });

  test('a selected section moves to another list', async ({ page }) => {
    await getButton(page, 'Select').click();
    await getButton(page, 'Select section Shopping').click();
    await getButton(page, 'List').click();
    await chooseOption(page, 'Move to a list', 'Work');

    await expectList(page, ['No list', 'Juggle', 'Work', 'Lemons', 'Milk', 'Pitch']);
  });

  test('the row menu moves one to-do, with Undo', async ({ page }) => {
    await getButton(page, 'Actions for Milk').click();
    await chooseOption(page, 'Milk', 'Move to a list');
    await chooseOption(page, 'Move to a list', 'Work');
    await expect(page.getByText('“Milk” moved to Work')).toBeVisible();
    await getButton(page, 'Undo').click();

    await expectList(page, ANYTIME_LINES);
  });

  test('the picker creates a list and moves the to-do to it', async ({ page }) => {
    await getButton(page, 'Actions for Juggle').click();
    await chooseOption(page, 'Juggle', 'Move to a list');
    await getButton(page.getByRole('dialog', { name: 'Move to a list' }), 'New list').click();
    await getNameField(page).fill('Circus');
    await chooseOption(page, 'New list', 'Save list');

    await expectList(page, [...ANYTIME_LINES.slice(2), 'Circus', 'Juggle']);
  });

  test('a list is renamed, recolored and reordered', async ({ page }) => {
    await editList(page, 'Shopping');
    await getNameField(page).fill('Groceries');
    await getRadio(page, 'Violet').click();
    await chooseOption(page, 'Edit list', 'Save list');
    await getButton(page, 'Move Groceries up').click();
    await chooseOption(page, 'Lists', 'Close');

    await expect(getListTabs(page)).toHaveText(['All lists', 'Groceries', 'Work']);
    await expect(page.getByRole('heading', { name: 'Groceries' })).toHaveCSS(
      'color',
      'rgb(169, 139, 255)',
    );
  });

  test('the name of another list is refused', async ({ page }) => {
    await getButton(page, 'New list').click();
    await getNameField(page).fill(' work ');
    await getButton(page, 'Save list').click();

    await expect(page.getByRole('alert')).toHaveText('You already have a list with this name.');
  });

  test('deleting a list keeps its to-dos, and Undo returns them to it', async ({ page }) => {
    await editList(page, 'Shopping');
    await getButton(page, 'Delete list').click();
    await getButton(page, 'Delete').click();
    await expectList(page, ['No list', 'Lemons', 'Milk', 'Juggle', 'Work', 'Pitch']);

    await getButton(page, 'Undo').click();
    await expectList(page, ANYTIME_LINES);
  });

  test('search finds a list and opens it', async ({ page }) => {
    await page.goto('/search');
    await page.getByRole('searchbox').fill('shop');
    await getRow(page, 'Shopping').click();

    await expect(getCheckbox(page, 'Cake')).toBeVisible();
    await expect(getRadio(page, 'Shopping')).toBeChecked();
  });

  test('the groups and the list sheets are accessible', async ({ page }) => {
    expect(await listAxeViolations(page)).toEqual([]);
    for (const name of ['Lists', 'Edit Work']) {
      await getButton(page, name).click();
      expect(await listAxeViolations(page)).toEqual([]);
    }
  });
});

test.describe('two rows that offline devices gave one name', () => {
  test.beforeEach(async ({ account, openApp }) => {
    const lists = [buildTodoList({ title: 'Shopping' }), buildTodoList({ title: 'Shopping' })];
    const todos = [
      buildTodo({ title: 'Lemons', list_id: lists[0].id, sort_key: 'a0' }),
      buildTodo({ title: 'Milk', list_id: lists[1].id, sort_key: 'a1' }),
    ];
    await account.client.pushRows({ todo_lists: lists, todos });
    await openApp('/todos?view=anytime');
  });

  test('are one list with the to-dos of both', async ({ page }) => {
    await expect(getListTabs(page)).toHaveText(['All lists', 'Shopping']);
    await getRadio(page, 'Shopping').click();
    await expectList(page, ['Anytime', 'Lemons', 'Milk']);
  });

  test('are one result in search', async ({ page }) => {
    await page.goto('/search');
    await page.getByRole('searchbox').fill('shop');
    await expect(getRow(page, 'Shopping')).toHaveCount(1);
  });

  test('are renamed together', async ({ page }) => {
    await editList(page, 'Shopping');
    await getNameField(page).fill('Groceries');
    await chooseOption(page, 'Edit list', 'Save list');
    await chooseOption(page, 'Lists', 'Close');
    await expectList(page, ['Groceries', 'Lemons', 'Milk']);
  });

  test('are deleted together', async ({ page }) => {
    await editList(page, 'Shopping');
    await getButton(page, 'Delete list').click();
    await getButton(page, 'Delete').click();
    await expectList(page, ['Anytime', 'Lemons', 'Milk']);
  });
});
