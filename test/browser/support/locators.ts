import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });

/** Ignores covered screens, which stay in the DOM. */
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });

/** Presses an option in the sheet or dialog named `title`, and waits until that has closed. */
export async function chooseOption(page, title, name) {
  const dialog = page.getByRole('dialog', { name: title, exact: true });
  const option = dialog.getByRole('radio', { name }).or(getButton(dialog, name));
  await option.first().click();
  await expect(option).toHaveCount(0);
}
