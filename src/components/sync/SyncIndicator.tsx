import { router } from 'expo-router';

import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { MAX_ICON_LABEL_FONT_SCALE } from '@/theme/typography';

const MAX_SHOWN_COUNT = 99;

/** The icon is left-aligned, so it stays still when the count appears beside it. */
export function SyncIndicator() {
  const styles = useStyles();
  const { icon, title, unsentCount, unsentText } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync: ${unsentText ?? title}`}
      style={styles.button}
      onPress={() => router.push('/sync')}
    >
      <Icon icon={icon} tone="muted" />
      {unsentCount > 0 && (
        <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_ICON_LABEL_FONT_SCALE}>
          {unsentCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unsentCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  button: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    borderRadius: radius.pill,
  },
}));
