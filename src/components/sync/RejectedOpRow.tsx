import Copy from '@lucide/icons/icons/copy';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import type { RejectedOp } from '@/db/replica/Replica';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useToast } from '@/shared/components/toast/ToastProvider';
import { formatFullDate } from '@/shared/format';
import { describeRejectedOp } from '@/sync/describeRejectedOp';
import { createStyles } from '@/theme/createStyles';

type RejectedOpRowProps = { rejectedOp: RejectedOp; onDismiss: () => void };

export function RejectedOpRow({ rejectedOp, onDismiss }: RejectedOpRowProps) {
  const styles = useStyles();
  const { showToast } = useToast();
  const { recordName, date, text } = describeRejectedOp(rejectedOp.op);

  async function copyText() {
    const isCopied = await setStringAsync(text);
    showToast({ message: isCopied ? 'Text copied' : 'Select the text to copy it' });
  }

  return (
    <View style={styles.row}>
      <Text variant="rowTitle">
        {date ? `${recordName} · ${formatFullDate(date)}` : recordName}
      </Text>
      <Text variant="detail" tone="danger">
        {rejectedOp.message}
      </Text>
      {text !== '' && (
        <View style={styles.quote}>
          <Text selectable variant="subtitle" tone="secondary">
            {text}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {text !== '' && (
          <TextButton label="Copy text" icon={Copy} onPress={() => void copyText()} />
        )}
        <TextButton label="Dismiss" tone="secondary" onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.xs },
  quote: {
    marginTop: spacing.ms,
    padding: spacing.ms,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.xs },
}));
