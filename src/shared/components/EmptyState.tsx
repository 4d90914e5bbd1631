import type { LucideIconData } from '@lucide/icons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import { Button } from './Button';
import { StarDivider } from './StarDivider';
import { Text } from './Text';
import { TextButton } from './TextButton';

type EmptyStateAction = { label: string; icon?: LucideIconData; onPress: () => void };

type EmptyStateProps = {
  title: string;
  message?: string;
  picture?: ReactNode;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
};

export function EmptyState({ title, message, picture, action, secondaryAction }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {picture ?? <StarDivider />}
      <Text variant="heading" align="center" headingLevel={2} style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="subtitle" tone="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  title: { maxWidth: '100%', marginTop: spacing.sm },
  message: { maxWidth: '100%' },
  action: { maxWidth: '100%', marginTop: spacing.md },
}));
