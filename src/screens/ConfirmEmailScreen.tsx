import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AuthLink } from '@/components/auth/AuthLink';
import { CodeField } from '@/components/auth/CodeField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { EmailSummary } from '@/components/settings/EmailSummary';
import { selectAccount } from '@/db/selectors/sync';
import { useConfirmEmail, useRequestEmailConfirmation } from '@/hooks/account/accountMutations';
import { describeAccountError } from '@/hooks/account/describeAccountError';
import { useAppSelector } from '@/hooks/store';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { goBack } from '@/shared/navigation';
import { spacing } from '@/theme/tokens';
import { CONFIRMATION_CODE_LIFETIME_DAYS, emailCodeSchema } from '@domain/accounts/credentials';

export function ConfirmEmailScreen() {
  const email = useAppSelector((state) => selectAccount(state)?.email ?? '');
  const isConfirmed = useAppSelector((state) => selectAccount(state)?.isEmailConfirmed === true);
  const confirmEmail = useConfirmEmail();
  const requestCode = useRequestEmailConfirmation();
  const { showToast } = useToast();
  const form = useAccountForm({
    schema: emailCodeSchema,
    initialValues: { code: '' },
    async onSubmit(request) {
      await confirmEmail.mutateAsync(request);
      showToast({ message: 'E-mail confirmed' });
      goBack('/settings');
    },
  });

  function sendCode() {
    if (!requestCode.isPending) requestCode.mutate(undefined, { onSuccess: form.reset });
  }

  return (
    <Screen
      title="Confirm e-mail"
      header={<TitleBar title="Confirm e-mail" fallbackHref="/settings" />}
      footer={!isConfirmed && <SubmitButton label="Confirm" form={form} />}
      contentStyle={styles.content}
    >
      {isConfirmed ? (
        <EmailSummary
          email={email}
          message="This address is confirmed. There’s nothing more to do."
        />
      ) : (
        <>
          <EmailSummary
            email={email}
            message="If you ever forget your password, this address is your way back in. A code shows that it’s yours."
          />
          <CodeField
            hint={`From our latest e-mail. A code works for ${CONFIRMATION_CODE_LIFETIME_DAYS} days.`}
            onSubmitEditing={form.submit}
            {...form.getFieldProps('code')}
          />
          {requestCode.isSuccess && (
            <Notice variant="success" message="A new code is on its way." />
          )}
          {requestCode.isError && (
            <Notice variant="error" message={describeAccountError(requestCode.error).message} />
          )}
          <View>
            <AuthLink
              question="No code?"
              label={requestCode.isPending ? 'Sending…' : 'Send a code'}
              onPress={sendCode}
            />
            <AuthLink
              question="Wrong address?"
              label="Change e-mail"
              onPress={() => router.replace('/change-email')}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
