import Search from '@lucide/icons/icons/search';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFieldStyles } from '@/shared/components/fields/fieldStyles';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { spacing } from '@/theme/tokens';

/** Looks like a search field, and opens the search screen. */
export function SearchLink() {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable onPress={() => router.push('/search')} style={[fieldStyles.box, styles.link]}>
      <Icon icon={Search} tone="muted" />
      <Text tone="muted">Search everything</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { gap: spacing.sm, paddingHorizontal: spacing.ms } });
