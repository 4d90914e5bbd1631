import {
  DELETION_SECTION,
  PRIVACY_SECTIONS,
  type PrivacySection,
} from '@domain/accounts/privacyPolicy';

import { html, type Html } from './html';
import { renderDocument } from './layout';

/** Whoever runs the server. */
export type Operator = { name?: string; email: string };

function renderSection({ title, facts }: PrivacySection): Html {
  const rows = facts.map(
    (fact) =>
      html`<div>
        <h3>${fact.title}</h3>
        <p>${fact.text}</p>
      </div>`,
  );
  return html`<h2>${title}</h2>
    <div class="card">${rows}</div>`;
}

function renderContact({ name = 'Whoever runs this server', email }: Operator): Html {
  const href = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return html`<h2>Who to ask</h2>
    <div class="card">
      <div>
        <h3>${name}</h3>
        <p>For a question or a request about your data, write to <a href="${href}">${email}</a>.</p>
      </div>
    </div>`;
}

export function renderPrivacyPage(operator: Operator | undefined): string {
  return renderDocument(
    'Privacy policy',
    html`<p>Waylight uses what you write for one thing: to show it to you, on all your devices.</p>
      ${PRIVACY_SECTIONS.map(renderSection)} ${operator && renderContact(operator)}`,
  );
}

/** `failure` is the previous submission of the form. */
export function renderDeletionPage(
  operator: Operator | undefined,
  failure?: { email: string | undefined; message: string },
): string {
  return renderDocument(
    'Delete your account',
    html`<p>
        You can do this here, or in the app under Settings. If you’ve forgotten your password, reset
        it from the app’s sign-in screen first.
      </p>
      <form method="post" class="card">
        <label class="field">
          E-mail
          <input
            name="email"
            inputmode="email"
            autocomplete="username"
            autocapitalize="none"
            value="${failure?.email}"
            required
          />
        </label>
        <label class="field">
          Password
          <input name="password" type="password" autocomplete="current-password" required />
        </label>
        ${failure && html`<p role="alert">${failure.message}</p>`}
        <label class="checkbox">
          <input type="checkbox" required />
          Delete my plans and diary for good
        </label>
        <button>Delete account</button>
      </form>
      ${renderSection(DELETION_SECTION)} ${operator && renderContact(operator)}`,
  );
}

export function renderDeletedPage(): string {
  return renderDocument(
    'Your account is deleted',
    html`<p>
      Everything in it has left our server. Open Waylight once on each of your devices, or remove
      the app, to clear their copies too. Thank you for the time you spent here.
    </p>`,
  );
}
