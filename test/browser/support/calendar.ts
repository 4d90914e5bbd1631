import { expect } from '@playwright/test';

/** `dayAndMonth` is such as "7 January". */
export function getDayCell(page, dayAndMonth) {
  return page.getByRole('radio', { name: new RegExp(`day,? ${dayAndMonth}`) });
}

export function getGrid(page) {
  return page.getByRole('radiogroup', { name: /^\w+ \d{4}$/ });
}

export function getEventRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^(All day|\\d).* ${title}`) });
}

/** Asserts which days of the grid, by day of the month, have an event dot. */
export async function expectEventDays(page, expectedDays) {
  const cells = getGrid(page)
    .getByRole('radio')
    .filter({ has: page.getByTestId('dot-event') });
  await expect(getGrid(page)).toBeVisible();
  await expect(cells).toHaveText(expectedDays.map(String));
}
