import { listAxeViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressBrowserBack } from './support/history';
import { buildVision } from '../support/rows';

async function openVisionSheet(page) {
  await page.getByRole('button', { name: 'Add a vision' }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
}

test('keeps the focus inside a sheet', async ({ page, openApp }) => {
  await openApp('/visions');
  await openVisionSheet(page);

  for (let tabCount = 0; tabCount < 12; tabCount += 1) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog', { name: 'New vision' }).locator(':focus')).toHaveCount(1);
  }
});

test('returns the focus to the opener when Escape closes a sheet', async ({ page, openApp }) => {
  await openApp('/visions');
  await openVisionSheet(page);
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Add a vision' })).toBeFocused();
});

test('closes a sheet with the browser Back and stays on the screen', async ({ page, openApp }) => {
  await openApp('/info');
  await page.getByRole('button', { name: 'Visions 0' }).click();
  await openVisionSheet(page);
  await pressBrowserBack(page);

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/visions');
});

test('returns to the typed text when a discard is cancelled', async ({ page, openApp }) => {
  await openApp('/visions');
  await openVisionSheet(page);
  await page.keyboard.type('Live by the sea');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Live by the sea');
});

test('cancels a dialog with Escape and returns the focus', async ({ page, account, openApp }) => {
  await account.client.pushRows({ visions: [buildVision()] });
  await openApp('/visions');
  const deleteButton = page.getByRole('button', { name: 'Delete Run a marathon' });
  await deleteButton.press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(deleteButton).toBeFocused();
});

test('has no axe violations with a dialog over a sheet', async ({ page, openApp }) => {
  await openApp('/visions');
  await openVisionSheet(page);
  await page.keyboard.type('Sea');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog', { name: 'Discard changes?' }).waitFor();

  expect(await listAxeViolations(page)).toEqual([]);
});

test('picks a date with the arrow keys and Space', async ({ page, openApp }) => {
  await openApp('/events/new');
  await page.getByRole('button', { name: 'Date: Today' }).press('Enter');
  await page.getByRole('radio', { name: '7 January 2027', exact: true }).press('ArrowDown');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Space');

  await expect(page.getByRole('button', { name: 'Date: Fri 15 Jan' })).toBeFocused();
});

test('jumps to a month of another year', async ({ page, openApp }) => {
  await openApp('/events/new');
  await page.getByRole('button', { name: 'Date: Today' }).click();
  await page.getByRole('button', { name: 'January 2027' }).click();
  await page.getByRole('button', { name: '2027' }).click();
  await page.getByRole('radio', { name: '2020' }).click();
  await page.getByRole('radio', { name: 'February 2020' }).click();
  await page.getByRole('radio', { name: '29 February 2020' }).click();

  await expect(page.getByRole('button', { name: /^Date: .*29 Feb 2020/ })).toBeVisible();
});

test('chooses from a dropdown by keyboard', async ({ page, account, openApp }) => {
  await account.client.pushRows({
    visions: [buildVision({ title: 'Live by the sea' }), buildVision()],
  });
  await openApp('/goals');
  await page.getByRole('button', { name: 'Add a goal' }).click();
  await page.getByRole('button', { name: 'Vision: Run a marathon' }).press('Enter');
  await expect(
    page.getByRole('dialog', { name: 'Vision' }).getByRole('radio', { checked: true }),
  ).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Vision: Live by the sea' })).toBeFocused();
});
