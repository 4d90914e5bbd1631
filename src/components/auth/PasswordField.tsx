import type { ComponentProps } from 'react';

import { TextField } from '@/shared/components/fields/TextField';
import { MIN_PASSWORD_LENGTH } from '@domain/accounts/credentials';

const VARIANT_PROPS = {
  current: { autoComplete: 'current-password' },
  new: {
    autoComplete: 'new-password',
    passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
    hint: `At least ${MIN_PASSWORD_LENGTH} characters. A short sentence works well.`,
  },
} as const;

type PasswordFieldProps = ComponentProps<typeof TextField> & {
  variant: keyof typeof VARIANT_PROPS;
};

export function PasswordField({ variant, ...props }: PasswordFieldProps) {
  return <TextField isPassword enterKeyHint="go" {...VARIANT_PROPS[variant]} {...props} />;
}
