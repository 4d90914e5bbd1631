import {
  CODE_LIFETIME_MINUTES,
  CONFIRMATION_CODE_LIFETIME_DAYS,
} from '@domain/accounts/credentials';

import type { MailMessage } from './Mailer';

export function buildResetMessage(email: string, code: string): MailMessage {
  return buildMessage(email, 'Your Waylight reset code', [
    'Enter this code in Waylight to choose a new password:',
    code,
    `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this e-mail.\nYour password stays as it is.',
  ]);
}

export function buildConfirmationMessage(email: string, code: string): MailMessage {
  return buildMessage(email, 'Confirm your e-mail for Waylight', [
    'To confirm that this address is yours, open Settings in Waylight\nand enter this code:',
    code,
    `It works for the next ${CONFIRMATION_CODE_LIFETIME_DAYS} days.`,
    'If you did not sign up, someone probably mistyped their own address.\nYou can ignore this e-mail.',
  ]);
}

export function buildEmailChangeMessage(newEmail: string, code: string): MailMessage {
  return buildMessage(newEmail, 'Confirm your new e-mail for Waylight', [
    'Enter this code in Waylight to move your account to this address:',
    code,
    `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this e-mail.',
  ]);
}

export function buildEmailChangedNotice(oldEmail: string, newEmail: string): MailMessage {
  return buildMessage(oldEmail, 'Your Waylight e-mail has changed', [
    `Your Waylight account now uses ${newEmail} in place of this address.`,
    'If that was not you, someone knows your password. On a device that is\nstill signed in, open Settings and change your password, then your e-mail.',
  ]);
}

function buildMessage(to: string, subject: string, paragraphs: string[]): MailMessage {
  return { to, subject, text: paragraphs.join('\n\n') };
}
