import { createTransport } from 'nodemailer';

import type { Mailer } from './Mailer';

const SMTP_TIMEOUT_MS = 10_000;

/** Sends nothing unless the connection is encrypted, by `smtps:` or by STARTTLS. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: true,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
