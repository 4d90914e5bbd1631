import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { AuthLink } from '@/components/auth/AuthLink';
import { AuthPage } from '@/components/auth/AuthPage';
import { ResetConfirmationForm } from '@/components/auth/ResetConfirmationForm';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { useDoubleTapGuard } from '@/shared/doubleTap/DoubleTapGuard';

type Step = { name: 'request' | 'codeSent' | 'requestSkipped'; email: string };

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [step, setStep] = useState<Step>({ name: 'request', email: params.email ?? '' });
  useDoubleTapGuard(step.name);

  function returnToSignIn(email: string) {
    router.dismissTo({ pathname: '/sign-in', params: { email, resetAt: Date.now() } });
  }

  return (
    <AuthPage
      title="Reset password"
      heading="Waylight"
      subtitle="Let’s get you a new password."
      isCompact={step.name !== 'request'}
    >
      {step.name === 'request' ? (
        <>
          <ResetRequestForm
            initialEmail={step.email}
            onSent={(email) => setStep({ name: 'codeSent', email })}
            onSkipped={(email) => setStep({ name: 'requestSkipped', email })}
          />
          <AuthLink
            question="Remembered it?"
            label="Sign in"
            onPress={() => router.dismissTo('/sign-in')}
          />
        </>
      ) : (
        <ResetConfirmationForm
          email={step.email}
          isCodeJustSent={step.name === 'codeSent'}
          onReset={returnToSignIn}
          onCodeNeeded={(email) => setStep({ name: 'request', email })}
        />
      )}
    </AuthPage>
  );
}
