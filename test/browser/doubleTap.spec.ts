import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { seedRoutines } from './support/routinePlan';

/** Taps `control` twice. The second tap comes once `nextView` is visible. */
async function tapTwice(control, nextView) {
  const { mouse } = control.page();
  await control.click();
  await nextView.waitFor();
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test('Continue advances the guide by one step', async ({ page, openApp }) => {
  await openApp('/start');
  await getButton(page, 'Feel fit and strong').click();
  const goalTitle = page.getByRole('textbox', { name: 'Goal title' });
  await tapTwice(getButton(page, 'Continue'), goalTitle);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('textbox', { name: 'Vision title' })).toBeVisible();
});

test('Back leaves one screen', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{}]);
  await openApp('/info');
  await page.getByRole('button', { name: /^Routines/ }).click();
  await page.getByRole('button', { name: /^Easy run/ }).click();
  await page.getByRole('heading', { name: 'Easy run' }).waitFor();
  await tapTwice(getButton(page, 'Back'), page.getByRole('radio', { name: 'In progress' }));
  await page.getByRole('radio', { name: 'Ended' }).click();

  await expect(page).toHaveURL(/\/routines/);
});

test('a sheet stays open', async ({ page, openApp }) => {
  await openApp('/plan');
  const menuItem = page.getByRole('button', { name: 'New goal' });
  await tapTwice(getButton(page, 'Add a vision or goal'), menuItem);
  await menuItem.click();

  await expect(page.getByRole('heading', { name: 'New goal' })).toBeVisible();
});

test('a dialog stays open', async ({ page, openApp }) => {
  await openApp('/start');
  await page.getByRole('textbox', { name: 'Vision title' }).fill('Sail the world');
  await tapTwice(getButton(page, 'Skip'), getButton(page, 'Discard'));
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
});
