import type { ComponentProps } from 'react';

import { TextField } from '@/shared/components/fields/TextField';
import { CODE_LENGTH } from '@domain/accounts/credentials';

type CodeFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function CodeField(props: CodeFieldProps) {
  return (
    <TextField
      label="Code"
      placeholder={`${CODE_LENGTH} digits`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
