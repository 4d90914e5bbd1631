import { useRequestReset } from '@/hooks/account/accountMutations';
import { useAccountForm } from '@/hooks/useAccountForm';
import { resetRequestSchema } from '@domain/accounts/credentials';

import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

type ResetRequestFormProps = { initialEmail: string; onSent: (email: string) => void };

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps) {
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
    </>
  );
}
