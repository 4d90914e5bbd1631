import { Platform, useWindowDimensions, View } from 'react-native';

import { Text } from '@/shared/components/Text';
import { createStyles } from '@/theme/createStyles';
import { sizes } from '@/theme/tokens';

const SHORTCUTS = [
  { keys: 'N', action: 'Add' },
  { keys: '/', action: 'Search' },
  { keys: '1–4', action: 'Views' },
  { keys: 'Arrows', action: 'Browse' },
  { keys: 'Space', action: 'Tick off' },
  { keys: 'X', action: 'Select' },
];

/** Shown only in a wide browser window, which usually has a keyboard. */
export function ShortcutLegend() {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  if (Platform.OS !== 'web' || width <= sizes.contentMaxWidth) return null;

  return (
    <View role="group" aria-label="Keyboard shortcuts" style={styles.legend}>
      {SHORTCUTS.map(({ keys, action }) => (
        <View key={keys} style={styles.shortcut}>
          <Text variant="caption" tone="secondary" style={styles.keys}>
            {keys}
          </Text>
          <Text variant="detail" tone="muted">
            {action}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  shortcut: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  keys: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
}));
