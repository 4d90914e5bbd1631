import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AuthLink } from '@/components/auth/AuthLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { EmailField } from '@/components/auth/EmailField';
import { LocalAccountCard } from '@/components/auth/LocalAccountCard';
import { PasswordField } from '@/components/auth/PasswordField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { selectAccount } from '@/db/selectors/sync';
import { useSignIn } from '@/hooks/account/accountMutations';
import { useLocalAccountActions } from '@/hooks/account/useLocalAccountActions';
import { useAppSelector } from '@/hooks/store';
import { useAccountForm } from '@/hooks/useAccountForm';
import { LoadingState } from '@/shared/components/LoadingState';
import { Notice } from '@/shared/components/Notice';
import { TextButton } from '@/shared/components/TextButton';
import { createStyles } from '@/theme/createStyles';
import { signInSchema } from '@domain/accounts/credentials';
import type { Credentials } from '@domain/sync/protocol';

export function SignInScreen() {
  const { email, resetAt } = useLocalSearchParams<{ email?: string; resetAt?: string }>();
  // An account remains on the device when its session has expired.
  const localAccount = useAppSelector(selectAccount);
  const wasAccountDeleted = useAppSelector((state) => state.sync.wasAccountDeleted);
  const isClearingAccount = useAppSelector((state) => state.status.isClearingAccount);
  const actions = useLocalAccountActions();
  const signIn = useSignIn(actions.confirmReplacement);
  const accountCard = localAccount && <LocalAccountCard account={localAccount} actions={actions} />;

  function renderNotice() {
    if (resetAt) {
      return <Notice variant="success" message="Password changed. You can sign in with it now." />;
    }
    if (wasAccountDeleted) {
      return (
        <Notice message="Your account has been deleted. Nothing of it is left on this device." />
      );
    }
    if (localAccount && !localAccount.isUnknownToServer) {
      return <Notice message="Please sign in again. Your changes are safe on this device." />;
    }
    return null;
  }

  if (isClearingAccount) return <LoadingState message="Signing out…" />;

  const notice = renderNotice();
  return (
    <AuthPage
      title="Sign in"
      heading="Waylight"
      subtitle="From the dream to the day."
      isCompact={notice !== null || localAccount !== null}
    >
      {notice}
      {localAccount?.isUnknownToServer && accountCard}
      <SignInForm
        // A reset discards the failed attempt, and removing the account discards its address.
        key={`${resetAt} ${localAccount?.userId}`}
        initialEmail={email ?? localAccount?.email ?? ''}
        onSubmit={signIn.mutateAsync}
      />
      {!localAccount?.isUnknownToServer && accountCard}
    </AuthPage>
  );
}

type SignInFormProps = {
  initialEmail: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
};

function SignInForm({ initialEmail, onSubmit }: SignInFormProps) {
  const styles = useStyles();
  const passwordRef = useRef<TextInput>(null);
  const form = useAccountForm({
    schema: signInSchema,
    initialValues: { email: initialEmail, password: '' },
    onSubmit,
  });

  function openWithEmail(pathname: '/reset-password' | '/sign-up') {
    const email = form.values.email.trim();
    router.push({ pathname, params: email ? { email } : {} });
  }

  return (
    <>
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
        onPress={() => openWithEmail('/reset-password')}
        style={styles.resetLink}
      />
      <SubmitButton label="Sign in" form={form} />
      <AuthLink
        question="New here?"
        label="Create an account"
        onPress={() => openWithEmail('/sign-up')}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.ms },
}));
