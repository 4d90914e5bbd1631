import ArrowRight from '@lucide/icons/icons/arrow-right';
import { router } from 'expo-router';
import { View } from 'react-native';

import { selectVisions } from '@/db/selectors/visions';
import { useAppSelector } from '@/hooks/store';
import { Scene } from '@/shared/art/Scene';
import { getCardFrame } from '@/shared/components/Card';
import { GoldFill } from '@/shared/components/GoldFill';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { sizes } from '@/theme/tokens';

/** Opens the guided first run, for an account without an active vision. */
export function FirstVisionPrompt() {
  const styles = useStyles();
  const hasArchivedVision = useAppSelector((state) => selectVisions(state).length > 0);
  return (
    <Touchable onPress={() => router.push('/start')} style={styles.card}>
      <Scene seed="first-vision" kind="summit" color="gold" style={styles.scene}>
        <DarkThemeScope>
          <Text variant="heading">
            {hasArchivedVision ? 'Add your next vision' : 'Add your first vision'}
          </Text>
          <Text variant="detail" tone="secondary">
            {hasArchivedVision ? 'Archived visions wait in Info.' : 'From a dream to today’s step.'}
          </Text>
          <View style={styles.action}>
            <GoldFill />
            <Text variant="numeral" tone="onGold">
              Begin
            </Text>
            <Icon icon={ArrowRight} tone="onGold" size={sizes.iconSmall} strokeWidth={2.25} />
          </View>
        </DarkThemeScope>
      </Scene>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: getCardFrame(colors),
  scene: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.md },
  action: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
  },
}));
