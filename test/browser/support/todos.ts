import { expect } from './fixtures';

export const getQuickAdd = (page) => page.getByRole('textbox', { name: 'New to-do' });

/** The pressable body of a row. Its name is the title followed by the meta line. */
export const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function addTodo(page, text) {
  await getQuickAdd(page).fill(text);
  await page.keyboard.press('Enter');
}

/** Asserts the section headings and rows from top to bottom. Recycling changes their DOM order. */
export async function expectList(page, expectedLines) {
  const lines = page.getByRole('heading', { level: 2 }).or(page.getByRole('checkbox'));
  const readLines = () =>
    lines.evaluateAll((elements) =>
      elements
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((element) => element.ariaLabel ?? element.textContent),
    );
  await expect.poll(readLines).toEqual(expectedLines);
}

/** Asserts every to-do on the server, ordered by title and then by due date. */
export async function expectServerTodos(account, expectedTodos) {
  const getSortKey = (todo) => `${todo.title}/${todo.due_date}`;
  const readTodos = async () =>
    (await account.client.readRows('todos')).sort((left, right) =>
      getSortKey(left).localeCompare(getSortKey(right)),
    );
  await expect.poll(readTodos).toMatchObject(expectedTodos);
}

/** Presses the center of `locator` and moves the pointer by `x` and `y`, without releasing it. */
export async function startDrag(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 10 });
}

export async function dragBy(locator, distance) {
  await startDrag(locator, distance);
  await locator.page().mouse.up();
}
