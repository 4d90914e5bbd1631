import { screen } from '@testing-library/react-native';

import { MS_PER_SECOND } from '@domain/dates/units';

import { fillField, pressButton } from './support/actions';
import { notifeeModule } from './support/notifeeModule';
import { advanceTime } from './support/phone';
import { CREDENTIALS, renderApp, TODAY } from './support/renderApp';
import { readMailedCode } from '../support/mail';
import { buildEvent } from '../support/rows';

const { email, password } = CREDENTIALS;

/** A password change on another device revokes the phone's token. */
async function forceSignOut(app) {
  const { runtime } = await app.startSecondDevice();
  await runtime.session.changePassword({ current_password: password, new_password: password });
  await app.sync();
}

test('the mailed code confirms the e-mail address', async () => {
  const app = await renderApp({ path: '/confirm-email' });

  await fillField('Code', readMailedCode(app.server, email));
  await pressButton('Confirm');

  expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
});

test("an editor's text returns after a forced sign-out and a restart", async () => {
  const app = await renderApp({ path: '/events/new' });
  await fillField('Title', 'Book club');
  await forceSignOut(app);
  await app.restart();

  await fillField('Password', password);
  await pressButton('Sign in');
  await pressButton('Show');
  await pressButton('Go there');

  expect(await screen.findByDisplayValue('Book club')).toBeOnTheScreen();
});

describe('a scheduled reminder', () => {
  let app;

  beforeEach(async () => {
    notifeeModule.permission = 'granted';
    const event = buildEvent({ date: TODAY, start_time: '10:00', remind_min: 15 });
    app = await renderApp({ rows: { events: [event] } });
    await advanceTime(MS_PER_SECOND);
  });

  async function deliverReminders() {
    await advanceTime(MS_PER_SECOND);
    return notifeeModule.deliverUntil(Date.parse(`${TODAY}T10:00`));
  }

  test('fires after a forced sign-out', async () => {
    await forceSignOut(app);

    expect(await deliverReminders()).toHaveLength(1);
  });

  test('is cancelled when another device deletes the account', async () => {
    const { runtime } = await app.startSecondDevice();
    await runtime.session.deleteAccount({ password });
    await app.sync();

    expect(await deliverReminders()).toEqual([]);
  });

  test('is cancelled when the server does not know the account', async () => {
    jest
      .spyOn(app.runtime.services.api, 'getAccountStatus')
      .mockResolvedValue({ account_status: 'unknown' });
    await forceSignOut(app);

    expect(await deliverReminders()).toEqual([]);
  });
});
