import { StyleSheet } from 'react-native';

import { GOLD_GRADIENT } from '@/theme/colors';
import { radius } from '@/theme/tokens';

import { Gradient } from './Gradient';

/** The gold gradient, as the background of a pill or a circle. Render it as the first child. */
export function GoldFill() {
  return <Gradient colors={GOLD_GRADIENT} style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: radius.pill },
});
