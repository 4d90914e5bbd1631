import Copy from '@lucide/icons/icons/copy';
import { router } from 'expo-router';
import { View } from 'react-native';

import type { UnsavedText } from '@/hooks/account/useUnsavedTexts';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { useCopyText } from '@/shared/useCopyText';
import { createStyles } from '@/theme/createStyles';

type UnsavedTextRowProps = { item: UnsavedText; onDismiss: () => void };

export function UnsavedTextRow({ item, onDismiss }: UnsavedTextRowProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  const { kind, title, message, text, href } = item;

  return (
    <View style={styles.row}>
      <Text variant="rowTitle">{title}</Text>
      <Text variant="detail" tone={kind === 'draft' ? 'secondary' : 'danger'}>
        {message}
      </Text>
      {text !== '' && (
        <View style={styles.quote}>
          <Text selectable variant="subtitle" tone="secondary">
            {text}
          </Text>
        </View>
      )}
      <View style={styles.actions}>
        {href && <TextButton label="Go there" onPress={() => router.dismissTo(href)} />}
        {text !== '' && (
          <TextButton label="Copy text" icon={Copy} onPress={() => void copyText(text)} />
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
