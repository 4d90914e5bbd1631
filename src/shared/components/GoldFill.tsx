import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet } from 'react-native';

import { GOLD_GRADIENT } from '@/theme/colors';
import { radius } from '@/theme/tokens';

/** The gold gradient, as the background of a pill or a circle. Render it as the first child. */
export function GoldFill() {
  return <LinearGradient colors={GOLD_GRADIENT} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    // Browsers paint it over an icon otherwise. On a phone it would sink behind a flattened parent.
    zIndex: Platform.select({ web: -1 }),
  },
});
