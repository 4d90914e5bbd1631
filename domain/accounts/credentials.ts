import * as z from 'zod/mini';

import { countCodePoints, toHalfWidth } from '../text/text';

// These messages appear under form fields. Parse with `parseFields` from records/validation.

export const MIN_PASSWORD_LENGTH = 10;
export const CODE_LENGTH = 8;

/** For codes that change a credential: the password or the e-mail address. */
export const CODE_LIFETIME_MINUTES = 15;

/** The code mailed at sign-up must outlast the first day, after which Today asks for it. */
export const CONFIRMATION_CODE_LIFETIME_DAYS = 7;

const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';
const PASSWORD_MESSAGE = 'Enter your password.';
const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the e-mail.`;

const emailField = z.pipe(
  z
    .string(EMAIL_MESSAGE)
    .check(
      z.overwrite(toHalfWidth),
      z.trim(),
      z.toLowerCase(),
      z.maxLength(MAX_EMAIL_LENGTH, EMAIL_MESSAGE),
    ),
  z.email(EMAIL_MESSAGE),
);

const currentPasswordField = z.string(PASSWORD_MESSAGE).check(z.minLength(1, PASSWORD_MESSAGE));

const newPasswordField = z.string(SHORT_PASSWORD_MESSAGE).check(
  z.refine((password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH, SHORT_PASSWORD_MESSAGE),
  z.refine(
    (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
    `Keep it to ${MAX_PASSWORD_LENGTH} characters or fewer.`,
  ),
);

const codeField = z.string(CODE_MESSAGE).check(
  z.overwrite((code) => toHalfWidth(code).replace(/\s/g, '')),
  z.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), CODE_MESSAGE),
);

export const signInSchema = z.object({ email: emailField, password: currentPasswordField });

export const signUpSchema = z.object({ email: emailField, password: newPasswordField });

export const resetRequestSchema = z.object({ email: emailField });

export const resetConfirmationSchema = z.object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});

export const changePasswordSchema = z.object({
  current_password: currentPasswordField,
  new_password: newPasswordField,
});

export const emailChangeSchema = z.object({ email: emailField, password: currentPasswordField });

export const emailCodeSchema = z.object({ code: codeField });

export const deleteAccountSchema = z.object({ password: currentPasswordField });
