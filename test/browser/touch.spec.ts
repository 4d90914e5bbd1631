import { getDayCell, getGrid } from './support/calendar';
import { expect, test, TODAY } from './support/fixtures';
import { getButton } from './support/locators';
import { buildTodo } from '../support/rows';

const STEP_COUNT = 8;

test.use({ hasTouch: true });

/** Drags a finger from the middle of `locator` by `x` and `y` pixels. */
async function dragFinger(locator, { x = 0, y = 0 }) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const getPoint = (share) => ({
    x: box.x + box.width / 2 + share * x,
    y: box.y + box.height / 2 + share * y,
  });
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await sendTouch('touchMove', [getPoint(step / STEP_COUNT)]);
  }
  await sendTouch('touchEnd', []);
}

async function expectDragToScroll(locator) {
  const getTop = async () => (await locator.boundingBox()).y;
  const initialTop = await getTop();
  await dragFinger(locator, { y: -100 });

  await expect.poll(getTop).toBeLessThan(initialTop - 50);
}

test.beforeEach(async ({ account }) => {
  const todos = Array.from({ length: 14 }, (_, index) =>
    buildTodo({ title: `Errand ${index + 10}`, due_date: TODAY, due_time: `${index + 10}:00` }),
  );
  await account.client.pushRows({ todos });
});

test('a finger on a row scrolls the list', async ({ page, openApp }) => {
  await openApp('/todos');

  await expectDragToScroll(getButton(page, /^Errand 15/));
});

test('a finger on the month scrolls the screen', async ({ page, openApp }) => {
  await openApp('/calendar');

  await expectDragToScroll(getDayCell(page, '21 January'));
});

test('a finger turns the month', async ({ page, openApp }) => {
  await openApp('/calendar');
  await dragFinger(getDayCell(page, '21 January'), { x: -140 });

  await expect(getGrid(page)).toHaveAccessibleName('February 2027');
});
