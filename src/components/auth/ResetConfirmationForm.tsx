import { useConfirmReset } from '@/hooks/account/accountMutations';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Notice } from '@/shared/components/Notice';
import { CODE_LIFETIME_MINUTES, resetConfirmationSchema } from '@domain/accounts/credentials';

import { AuthLink } from './AuthLink';
import { CodeField } from './CodeField';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

type ResetConfirmationFormProps = {
  email: string;
  /** False if the user came with an earlier code, and so may still have to type the address. */
  isCodeJustSent: boolean;
  onReset: (email: string) => void;
  onCodeNeeded: (email: string) => void;
};

export function ResetConfirmationForm({
  email,
  isCodeJustSent,
  onReset,
  onCodeNeeded,
}: ResetConfirmationFormProps) {
  const confirmReset = useConfirmReset();
  const form = useAccountForm({
    schema: resetConfirmationSchema,
    initialValues: { email, code: '', password: '' },
    async onSubmit(confirmation) {
      await confirmReset.mutateAsync(confirmation);
      onReset(confirmation.email);
    },
  });

  return (
    <>
      {isCodeJustSent ? (
        <Notice
          message={`If ${email} has an account, a code is on its way. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        />
      ) : (
        <EmailField autoFocus={email === ''} {...form.getFieldProps('email')} />
      )}
      <CodeField autoFocus={email !== ''} {...form.getFieldProps('code')} />
      <PasswordField
        label="New password"
        variant="new"
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Save new password" form={form} />
      <AuthLink
        question="No code?"
        label="Send another"
        onPress={() => onCodeNeeded(form.values.email)}
      />
    </>
  );
}
