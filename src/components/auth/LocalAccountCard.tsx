import Download from '@lucide/icons/icons/download';
import Trash from '@lucide/icons/icons/trash';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/db/replica/Replica';
import type { LocalAccountActions } from '@/hooks/account/useLocalAccountActions';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { spacing } from '@/theme/tokens';

type LocalAccountCardProps = { account: Account; actions: LocalAccountActions };

/** The account whose data is on this device without a session. */
export function LocalAccountCard({ account, actions }: LocalAccountCardProps) {
  const { email, isUnknownToServer } = account;
  const isSaving = actions.backupStatus === 'pending';
  return (
    <Card variant="list" isHighlighted={isUnknownToServer}>
      <View style={styles.summary}>
        {isUnknownToServer ? (
          <>
            <Text variant="heading" headingLevel={2}>
              Did you delete your account?
            </Text>
            <Text variant="detail" tone="secondary">
              We can’t find {email} on our server. Its plans are still on this device, and their
              reminders are paused.
            </Text>
            <Text variant="detail" tone="secondary">
              If you didn’t delete it, save a backup. You can import it into a new account.
            </Text>
          </>
        ) : (
          <>
            <Text variant="capitals" tone="accent" headingLevel={2}>
              On this device
            </Text>
            <Text variant="detail" tone="secondary">
              The plans and diary of {email}
            </Text>
          </>
        )}
        {actions.backupStatus === 'error' && (
          <Notice variant="error" message="The backup couldn’t be saved. Please try again." />
        )}
      </View>
      <ListRow
        title={isSaving ? 'Preparing the backup…' : 'Save a backup'}
        meta={actions.hasUnsavedText ? 'Unsaved text comes in a second file' : undefined}
        picture={<Icon icon={Download} />}
        disabled={isSaving}
        onPress={() => void actions.saveBackup()}
      />
      <ListRow
        title="Remove from this device"
        titleTone="danger"
        picture={<Icon icon={Trash} tone="danger" />}
        onPress={() => void actions.confirmRemoval(account)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, padding: spacing.md } });
