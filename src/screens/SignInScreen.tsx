import { router } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AuthLink } from '@/components/auth/AuthLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { selectAccount } from '@/db/selectors/sync';
import { useSignIn } from '@/hooks/account/accountMutations';
import { useAppSelector } from '@/hooks/store';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Notice } from '@/shared/components/Notice';
import { TextButton } from '@/shared/components/TextButton';
import { createStyles } from '@/theme/createStyles';
import { signInSchema } from '@domain/accounts/credentials';

export function SignInScreen() {
  const styles = useStyles();
  const passwordRef = useRef<TextInput>(null);
  // An account remains on the device when its session has expired.
  const expiredAccount = useAppSelector(selectAccount);
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email: expiredAccount?.email ?? '', password: '' },
    onSubmit: useSignIn().mutateAsync,
  });

  return (
    <AuthPage title="Sign in" heading="Waylight" subtitle="From the dream to the day.">
      {expiredAccount && (
        <Notice message="Please sign in again. Your changes are safe on this device." />
      )}
      <EmailField
        {...form.getFieldProps('email')}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        variant="current"
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      <TextButton
        label="Forgot password?"
        onPress={() => router.push('/reset-password')}
        style={styles.resetLink}
      />
      <SubmitButton label="Sign in" form={form} />
      <AuthLink
        question="New here?"
        label="Create an account"
        onPress={() => router.push('/sign-up')}
      />
    </AuthPage>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.ms },
}));
