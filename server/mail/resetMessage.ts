import { RESET_CODE_LIFETIME_MINUTES } from '@domain/accounts/credentials';

import type { MailMessage } from './Mailer';

export function buildResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Waylight reset code',
    text: [
      'Enter this code in Waylight to choose a new password:',
      code,
      `It works once, for the next ${RESET_CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.\nYour password stays as it is.',
    ].join('\n\n'),
  };
}
