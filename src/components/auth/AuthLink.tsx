import { View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { createStyles } from '@/theme/createStyles';

type AuthLinkProps = { question: string; label: string; onPress: () => void };

export function AuthLink({ question, label, onPress }: AuthLinkProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant="subtitle" tone="secondary" align="center">
        {question}
      </Text>
      <TextButton label={label} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
