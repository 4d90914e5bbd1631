import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

type FadingRuleProps = { fadeTo?: 'left' | 'right' };

/** A gold hairline that fills the free width of its row. */
export function FadingRule({ fadeTo = 'right' }: FadingRuleProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(colors.accent, 0.3), applyOpacity(colors.accent, 0)]}
      start={fadeTo === 'right' ? LEFT : RIGHT}
      end={fadeTo === 'right' ? RIGHT : LEFT}
      style={styles.rule}
    />
  );
}

const styles = StyleSheet.create({ rule: { flex: 1, height: 1 } });
