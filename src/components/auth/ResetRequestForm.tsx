import { useRequestReset } from '@/hooks/account/accountMutations';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Button } from '@/shared/components/Button';
import { resetRequestSchema } from '@domain/accounts/credentials';

import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

type ResetRequestFormProps = {
  initialEmail: string;
  onSent: (email: string) => void;
  /** The user already has a code. `email` has not been validated. */
  onSkipped: (email: string) => void;
};

export function ResetRequestForm({ initialEmail, onSent, onSkipped }: ResetRequestFormProps) {
  const requestReset = useRequestReset();
  const form = useAccountForm({
    schema: resetRequestSchema,
    initialValues: { email: initialEmail },
    async onSubmit(request) {
      await requestReset.mutateAsync(request);
      onSent(request.email);
    },
  });

  return (
    <>
      <EmailField
        hint="We’ll send a code to this address."
        enterKeyHint="send"
        {...form.getFieldProps('email')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Send code" form={form} />
      <Button
        label="I have a code"
        variant="secondary"
        onPress={() => onSkipped(form.values.email)}
      />
    </>
  );
}
