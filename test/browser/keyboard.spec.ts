import { expect, test } from './support/fixtures';
import { seedRoutines } from './support/routinePlan';

test('makes the month grid one tab stop, at the selected day', async ({ page, openApp }) => {
  await openApp('/calendar');
  await page.getByRole('button', { name: 'Agenda' }).press('Tab');
  await expect(page.getByRole('radio', { name: 'Thursday 7 January' })).toBeFocused();
  await page.keyboard.press('Tab');

  await expect(page.getByRole('checkbox', { name: 'Events' })).toBeFocused();
});

test('makes the week strip one tab stop, at the selected day', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: /^Sync:/ }).press('Tab');
  await expect(page.getByRole('radio', { name: 'Thursday 7 January' })).toBeFocused();
  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'No to-dos due' })).toBeFocused();
});

test('returns the focus to the control that opened a screen', async ({ page, openApp }) => {
  await openApp();
  const addButton = page.getByRole('button', { name: 'Add event' });
  await addButton.press('Enter');
  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(addButton).toBeFocused();
});

test('has no tab stop under a screen that covers the tabs', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Add event' }).click();
  await page.getByRole('button', { name: 'Back' }).press('Shift+Tab');

  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
});

test('has no tab stop in a dropdown but its options', async ({ page, account, openApp }) => {
  await seedRoutines(account, [{}]);
  await openApp('/routines/new');
  await page.getByRole('button', { name: /^Frequency/ }).press('Enter');
  const checkedOption = page.getByRole('radio', { name: 'Every day' });
  await expect(checkedOption).toBeFocused();
  await page.keyboard.press('Tab');

  await expect(checkedOption).toBeFocused();
});
