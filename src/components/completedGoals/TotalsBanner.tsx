import { View } from 'react-native';

import { Scene } from '@/shared/art/Scene';
import type { SceneKind } from '@/shared/art/sceneGeometry';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/format';
import { createStyles } from '@/theme/createStyles';
import { DarkThemeScope } from '@/theme/ThemeProvider';

type TotalsBannerProps = {
  seed: string;
  kind?: SceneKind;
  achievedCount: number;
  /** One line each, under the count. */
  facts: readonly string[];
};

export function TotalsBanner({ seed, kind, achievedCount, facts }: TotalsBannerProps) {
  const styles = useStyles();
  return (
    <Scene
      seed={seed}
      kind={kind}
      color="gold"
      progress={achievedCount > 0 ? 1 : 0}
      style={styles.banner}
    >
      <DarkThemeScope>
        <Text variant="hero">
          {formatNumber(achievedCount)}
          <Text variant="button"> achieved</Text>
        </Text>
        <View style={styles.facts}>
          {facts.map((fact) => (
            <Text key={fact} variant="detail" tone="secondary">
              {fact}
            </Text>
          ))}
        </View>
      </DarkThemeScope>
    </Scene>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  banner: {
    minHeight: 138,
    justifyContent: 'space-between',
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  facts: { maxWidth: '70%' },
}));
