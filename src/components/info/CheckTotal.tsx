import { StyleSheet, View } from 'react-native';

import { selectListLength } from '@/db/selectors/info';
import { useAppSelector } from '@/hooks/store';
import { StarDivider } from '@/shared/components/StarDivider';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/format';
import { spacing } from '@/theme/tokens';

export function CheckTotal() {
  const checkCount = useAppSelector((state) => selectListLength(state, 'routine_checks'));
  return (
    <View style={styles.container}>
      <StarDivider />
      <Text variant="quote" tone="secondary" align="center">
        {checkCount > 1
          ? `${formatNumber(checkCount)} check-offs along the way`
          : 'Every path starts with one step'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.md } });
