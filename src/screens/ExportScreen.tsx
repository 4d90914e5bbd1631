import Archive from '@lucide/icons/icons/archive';

import { ExportRow } from '@/components/files/ExportRow';
import { selectIsAccountLoaded } from '@/db/selectors/account';
import { useExport } from '@/hooks/files/useExport';
import { useAppSelector } from '@/hooks/store';
import { EmptyArt } from '@/shared/art/EmptyArt';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { TitleBar } from '@/shared/components/TitleBar';
import { createStyles } from '@/theme/createStyles';
import type { ExportKind } from '@domain/files/types';

const PORTABLE_KINDS = [
  'events',
  'to-dos',
  'check-offs',
  'amounts-and-notes',
  'goal-entries',
  'breaks',
  'diary',
] as const;

export function ExportScreen() {
  const styles = useStyles();
  const isAccountLoaded = useAppSelector(selectIsAccountLoaded);
  const { mutate, variables: exportedKind, data: fileNames, isPending, isError } = useExport();

  const getControlProps = (kind: ExportKind) => ({
    isBusy: isPending && exportedKind === kind,
    disabled: !isAccountLoaded,
    onPress: () => {
      if (!isPending) mutate(kind);
    },
  });

  function renderNotice() {
    if (!isAccountLoaded) return <Notice message="You can export once your account has loaded." />;
    if (isError)
      return (
        <Notice
          variant="error"
          message="The file couldn’t be made. Check that there is free space, then try again."
        />
      );
    if (!fileNames) return null;
    const message =
      fileNames.length > 1
        ? `Your backup is ready, in ${fileNames.length} parts. Keep them all, and restore each in turn.`
        : `${fileNames[0]} is ready.`;
    return <Notice variant="success" message={message} />;
  }

  return (
    <Screen
      title="Export"
      header={<TitleBar title="Export" fallbackHref="/settings" />}
      footer={renderNotice()}
    >
      <Card style={styles.backup}>
        <EmptyArt kind="files" />
        <Text variant="heading" align="center" headingLevel={2}>
          Yours to keep
        </Text>
        <Text variant="subtitle" tone="secondary" align="center">
          One file holds everything, and restores into this account or a new one. It has no
          password, so keep it somewhere private.
        </Text>
        <Button
          label="Back up everything"
          icon={Archive}
          style={styles.button}
          {...getControlProps('backup')}
        />
      </Card>
      <Section title="For other apps">
        <Card variant="list">
          {PORTABLE_KINDS.map((kind) => (
            <ExportRow key={kind} kind={kind} {...getControlProps(kind)} />
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  backup: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  button: { marginTop: spacing.sm },
}));
