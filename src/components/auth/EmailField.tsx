import type { ComponentProps } from 'react';

import { TextField } from '@/shared/components/fields/TextField';

type EmailFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { label?: string };

export function EmailField(props: EmailFieldProps) {
  return (
    <TextField
      label="E-mail"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
