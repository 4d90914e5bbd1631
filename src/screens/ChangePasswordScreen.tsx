import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { PasswordField } from '@/components/auth/PasswordField';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useChangePassword } from '@/hooks/account/accountMutations';
import { useAccountForm } from '@/hooks/useAccountForm';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { TitleBar } from '@/shared/components/TitleBar';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { goBack } from '@/shared/navigation';
import { spacing } from '@/theme/tokens';
import { changePasswordSchema } from '@domain/accounts/credentials';

export function ChangePasswordScreen() {
  const newPasswordRef = useRef<TextInput>(null);
  const changePassword = useChangePassword();
  const { showToast } = useToast();
  const form = useAccountForm({
    schema: changePasswordSchema,
    initialValues: { current_password: '', new_password: '' },
    async onSubmit(request) {
      await changePassword.mutateAsync(request);
      showToast({ message: 'Password changed' });
      goBack('/settings');
    },
  });

  return (
    <Screen
      title="Change password"
      header={<TitleBar title="Change password" fallbackHref="/settings" />}
      footer={<SubmitButton label="Save new password" form={form} />}
      contentStyle={styles.content}
    >
      <PasswordField
        label="Current password"
        variant="current"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
        {...form.getFieldProps('current_password')}
      />
      <PasswordField
        ref={newPasswordRef}
        label="New password"
        variant="new"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('new_password')}
      />
      <Notice message="You stay signed in here. Your other devices will ask you to sign in again." />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
