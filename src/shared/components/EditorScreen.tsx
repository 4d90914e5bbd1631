import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { goBack } from '../navigation';
import { useDiscardGuard, type GuardedForm } from '../useDiscardGuard';
import { Button } from './Button';
import { Screen } from './Screen';
import { Text } from './Text';
import { TitleBar } from './TitleBar';

type EditorForm<Saved> = GuardedForm & {
  hasErrors: boolean;
  /** Resolves to null when nothing was saved. */
  submit: () => Promise<Saved | null>;
};

type EditorScreenProps<Saved> = {
  title: string;
  subtitle?: string;
  /** The result of `useRecordForm`. */
  form: EditorForm<Saved>;
  saveLabel: string;
  /** Where the editor closes to when there is no history. */
  fallbackHref?: Href;
  /** Replaces going back after a save. */
  onSaved?: (saved: Saved) => void;
  /** Buttons at the end of the title bar. */
  trailing?: ReactNode;
  children: ReactNode;
};

export function EditorScreen<Saved>({
  title,
  subtitle,
  form,
  saveLabel,
  fallbackHref,
  onSaved,
  trailing,
  children,
}: EditorScreenProps<Saved>) {
  useDiscardGuard(form);

  async function saveForm() {
    const saved = await form.submit();
    if (saved === null) return;
    if (onSaved) onSaved(saved);
    else goBack(fallbackHref);
  }

  return (
    <Screen
      title={title}
      header={
        <TitleBar
          title={title}
          subtitle={subtitle}
          fallbackHref={fallbackHref}
          trailing={trailing}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {form.hasErrors && (
            <Text variant="detail" tone="danger" align="center">
              Not saved yet: something above needs a change.
            </Text>
          )}
          <Button label={saveLabel} onPress={saveForm} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.xs } });
