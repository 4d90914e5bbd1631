import { randomUUID } from 'node:crypto';

import { buildDeleteOp, buildUpsertOp } from '@domain/sync/ops';

import { applyRemoteOp } from './support/applyRemoteOp';
import { expect, test } from './support/fixtures';
import { pressBrowserBack } from './support/history';
import { buildEvent } from '../support/rows';

async function typeNewEvent(page) {
  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Book club');
}

test('saves once on a double click', async ({ page, openApp }) => {
  await openApp('/events');
  await typeNewEvent(page);
  await page.getByRole('button', { name: 'Save event' }).dblclick();

  await expect(page.getByText('1 in all')).toBeVisible();
});

test('keeps an overlong title and shows the error under it', async ({ page, openApp }) => {
  await openApp('/events/new');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('😀'.repeat(81));
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect(page.getByText('81/80')).toBeVisible();
  await expect(titleField).toHaveAccessibleDescription('Keep it to 80 characters or fewer.');
});

test('discards changes on Back only after a confirmation', async ({ page, openApp }) => {
  await openApp('/events');
  await typeNewEvent(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByText('No events yet')).toBeVisible();
});

test('keeps the editor and its address when the browser Back is cancelled', async ({
  page,
  openApp,
}) => {
  await openApp('/events');
  await typeNewEvent(page);
  await pressBrowserBack(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page).toHaveURL('/events/new');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Book club');
});

test('leaves the editor when the browser Back is confirmed', async ({ page, openApp }) => {
  await openApp('/events');
  await typeNewEvent(page);
  await pressBrowserBack(page);
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveURL('/events');
});

test('merges a save with a remote edit to another field', async ({ page, account, openApp }) => {
  const event = buildEvent();
  await account.client.pushRows({ events: [event] });
  await openApp(`/events/${event.id}/edit`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  const remoteEvent = { ...event, note: 'Second floor', updated_at: new Date().toISOString() };
  await applyRemoteOp(page, account, buildUpsertOp(randomUUID(), 'events', remoteEvent, event));
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect
    .poll(() => account.client.readRows('events'))
    .toMatchObject([{ title: 'Dentist', note: 'Second floor' }]);
});

test('saves the typed text of a row that was deleted remotely', async ({
  page,
  account,
  openApp,
}) => {
  const event = buildEvent();
  await account.client.pushRows({ events: [event] });
  await openApp(`/events/${event.id}/edit`);
  await page.getByRole('textbox', { name: 'Title' }).fill('Dentist');
  await applyRemoteOp(
    page,
    account,
    buildDeleteOp(randomUUID(), 'events', event.id, new Date().toISOString()),
  );
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect.poll(() => account.client.readRows('events')).toMatchObject([{ title: 'Dentist' }]);
});
