import { useConfirmReset } from '@/hooks/account/accountMutations';
import { useAccountForm } from '@/hooks/useAccountForm';
import { TextField } from '@/shared/components/fields/TextField';
import { Notice } from '@/shared/components/Notice';
import { CODE_LIFETIME_MINUTES, resetConfirmationSchema } from '@domain/accounts/credentials';

import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

type ResetConfirmationFormProps = { email: string; onReset: () => void };

export function ResetConfirmationForm({ email, onReset }: ResetConfirmationFormProps) {
  const confirmReset = useConfirmReset();
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    initialValues: { email, code: '', password: '' },
    async onSubmit(confirmation) {
      await confirmReset.mutateAsync(confirmation);
      onReset();
    },
  });

  return (
    <>
      <Notice
        message={`If ${email} has an account, a code is on its way. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('code')}
      />
      <PasswordField
        label="New password"
        variant="new"
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Save new password" form={form} />
    </>
  );
}
