import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AuthLink } from '@/components/auth/AuthLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { EmailField } from '@/components/auth/EmailField';
import { LocalAccountCard } from '@/components/auth/LocalAccountCard';
import { PasswordField } from '@/components/auth/PasswordField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { ServerPageLink } from '@/components/settings/ServerPageLink';
import { selectAccount } from '@/db/selectors/sync';
import { useSignUp } from '@/hooks/account/accountMutations';
import { useLocalAccountActions } from '@/hooks/account/useLocalAccountActions';
import { useAppSelector } from '@/hooks/store';
import { useAccountForm } from '@/hooks/useAccountForm';
import { signUpSchema } from '@domain/accounts/credentials';
import { PAGE_PATHS } from '@domain/accounts/privacyPolicy';

export function SignUpScreen() {
  const passwordRef = useRef<TextInput>(null);
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const localAccount = useAppSelector(selectAccount);
  const actions = useLocalAccountActions();
  const form = useAccountForm({
    schema: signUpSchema,
    initialValues: { email, password: '' },
    onSubmit: useSignUp(actions.confirmReplacement).mutateAsync,
  });

  return (
    <AuthPage
      title="Create an account"
      heading="Welcome"
      subtitle="Your path starts here."
      isCompact={localAccount !== null}
    >
      <EmailField
        {...form.getFieldProps('email')}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        variant="new"
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Create account" form={form} />
      <AuthLink
        question="Already have an account?"
        label="Sign in"
        onPress={() => router.dismissTo('/sign-in')}
      />
      <ServerPageLink
        label="Privacy policy"
        path={PAGE_PATHS.privacy}
        size="small"
        tone="secondary"
      />
      {localAccount && <LocalAccountCard account={localAccount} actions={actions} />}
    </AuthPage>
  );
}
