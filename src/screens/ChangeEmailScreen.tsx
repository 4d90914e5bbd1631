import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AuthLink } from '@/components/auth/AuthLink';
import { CodeField } from '@/components/auth/CodeField';
import { EmailField } from '@/components/auth/EmailField';
import { PasswordField } from '@/components/auth/PasswordField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { EmailSummary } from '@/components/settings/EmailSummary';
import { selectAccount } from '@/db/selectors/sync';
import { useConfirmEmailChange, useRequestEmailChange } from '@/hooks/account/accountMutations';
import { useAppSelector } from '@/hooks/store';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { useDoubleTapGuard } from '@/shared/doubleTap/DoubleTapGuard';
import { goBack } from '@/shared/navigation';
import { spacing } from '@/theme/tokens';
import {
  CODE_LIFETIME_MINUTES,
  emailChangeSchema,
  emailCodeSchema,
} from '@domain/accounts/credentials';

/** `newEmail` is empty until this screen has requested a code. */
type Step = { name: 'request' | 'code'; newEmail: string };

type StepProps = { newEmail: string; onStepChange: (step: Step) => void };

export function ChangeEmailScreen() {
  const [step, setStep] = useState<Step>({ name: 'request', newEmail: '' });
  useDoubleTapGuard(step.name);
  return step.name === 'request' ? (
    <RequestStep newEmail={step.newEmail} onStepChange={setStep} />
  ) : (
    <CodeStep newEmail={step.newEmail} onStepChange={setStep} />
  );
}

function RequestStep({ newEmail, onStepChange }: StepProps) {
  const passwordRef = useRef<TextInput>(null);
  const currentEmail = useAppSelector((state) => selectAccount(state)?.email ?? '');
  const requestChange = useRequestEmailChange();
  const form = useAccountForm({
    schema: emailChangeSchema,
    initialValues: { email: newEmail, password: '' },
    async onSubmit(request) {
      await requestChange.mutateAsync(request);
      onStepChange({ name: 'code', newEmail: request.email });
    },
  });

  return (
    <StepPage footer={<SubmitButton label="Send code" form={form} />}>
      <EmailField
        label="New e-mail"
        autoFocus
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...form.getFieldProps('email')}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        variant="current"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('password')}
      />
      <Notice
        message={`We’ll send a code to the new address. Until you enter it, your e-mail stays ${currentEmail}.`}
      />
      <TextButton label="I have a code" onPress={() => onStepChange({ name: 'code', newEmail })} />
    </StepPage>
  );
}

function CodeStep({ newEmail, onStepChange }: StepProps) {
  const confirmChange = useConfirmEmailChange();
  const { showToast } = useToast();
  const form = useAccountForm({
    schema: emailCodeSchema,
    initialValues: { code: '' },
    async onSubmit(request) {
      await confirmChange.mutateAsync(request);
      showToast({ message: 'E-mail changed' });
      goBack('/settings');
    },
  });

  return (
    <StepPage footer={<SubmitButton label="Save new e-mail" form={form} />}>
      {newEmail !== '' && (
        <EmailSummary email={newEmail} message="A code is on its way to this address." />
      )}
      <CodeField
        autoFocus
        hint={`From the e-mail to your new address. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('code')}
      />
      <AuthLink
        question="No code?"
        label="Send another"
        onPress={() => onStepChange({ name: 'request', newEmail })}
      />
    </StepPage>
  );
}

function StepPage({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  return (
    <Screen
      title="Change e-mail"
      header={<TitleBar title="Change e-mail" fallbackHref="/settings" />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
