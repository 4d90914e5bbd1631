import { ActivityIndicator, View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { Text } from './Text';

type LoadingStateProps = { message?: string };

export function LoadingState({ message }: LoadingStateProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.accent} />
      {message !== undefined && (
        <Text variant="subtitle" tone="secondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
}));
