import { View } from 'react-native';

import type { ImportActivity } from '@/hooks/files/useImport';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { TitleBar } from '@/shared/components/TitleBar';
import { createStyles } from '@/theme/createStyles';

const ACTIVITY_LABELS: Record<ImportActivity, string> = {
  reading: 'Reading your file',
  importing: 'Bringing it in',
  undoing: 'Undoing',
};

type ImportProgressProps = { activity: ImportActivity; progress: number; onCancel: () => void };

export function ImportProgress({ activity, progress, onCancel }: ImportProgressProps) {
  const styles = useStyles();
  const label = ACTIVITY_LABELS[activity];
  return (
    <Screen title="Import" header={<TitleBar title="Import" fallbackHref="/settings" />}>
      <View style={styles.content}>
        <Text variant="hero" tone="accent" align="center" aria-hidden>
          {Math.floor(progress * 100)}%
        </Text>
        <ProgressBar label={label} progress={progress} />
        <Text variant="subtitle" tone="secondary" align="center">
          {label}…
        </Text>
        {activity !== 'undoing' && <TextButton label="Cancel" onPress={onCancel} />}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
