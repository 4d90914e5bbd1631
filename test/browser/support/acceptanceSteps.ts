import { expect } from './fixtures';
import { chooseOption, getButton } from './locators';

// Steps of the acceptance checks, which run on a new account and on an upgraded one.

/** Starts in the editor of a new goal, whose default deadline is in April. */
export async function saveGoalWithPastDeadline(page) {
  await page.getByRole('textbox', { name: 'Title' }).fill('Run a 10k');
  await getButton(page, /^Deadline/).click();
  for (const month of ['March', 'February', 'January']) {
    await getButton(page, 'Previous month').click();
    await expect(page.getByRole('dialog').getByText(`${month} 2027`)).toBeVisible();
  }
  await chooseOption(page, 'Deadline', /^6 January 2027/);
  await getButton(page, 'Save goal').click();
}

/** Starts and ends on Plan. */
export async function achieveGoal(page, goalName) {
  await getButton(page, goalName).click();
  await getButton(page, 'Mark as achieved').click();
  await getButton(page, 'Save as achieved').click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Back').click();
}

/** Starts in the event editor. */
export async function saveEventWithReminder(page, optionName) {
  await getButton(page, /^Reminder/).click();
  await chooseOption(page, 'Reminder', optionName);
  await getButton(page, 'Save event').click();
}

/** Starts on Settings and ends on the sign-in screen. */
export async function deleteAccount(page, { password }) {
  await getButton(page, /^Delete account/).click();
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page.getByRole('dialog'), 'Delete account').click();
  await expect(page).toHaveURL('/sign-in');
}
