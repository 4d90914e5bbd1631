import { router } from 'expo-router';
import { useState } from 'react';

import { AuthLink } from '@/components/auth/AuthLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { ResetConfirmationForm } from '@/components/auth/ResetConfirmationForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { useToast } from '@/shared/components/toast/ToastProvider';

export function ResetPasswordScreen() {
  const { showToast } = useToast();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleSent(address: string) {
    setEmail(address);
    setIsCodeSent(true);
  }

  function handleReset() {
    router.dismissTo('/sign-in');
    showToast({ message: 'Password changed. You can sign in with it now.' });
  }

  return (
    <AuthPage title="Reset password" heading="Waylight" subtitle="Let’s get you a new password.">
      {isCodeSent ? (
        <>
          <ResetConfirmationForm email={email} onReset={handleReset} />
          <AuthLink question="No code?" label="Send another" onPress={() => setIsCodeSent(false)} />
        </>
      ) : (
        <>
          <ResetRequestForm initialEmail={email} onSent={handleSent} />
          <AuthLink
            question="Remembered it?"
            label="Sign in"
            onPress={() => router.dismissTo('/sign-in')}
          />
        </>
      )}
    </AuthPage>
  );
}
