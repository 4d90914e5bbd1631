import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

type FadingRuleProps = { fadeTo?: 'left' | 'right' };

/** A gold hairline that fills the free width of its row. */
export function FadingRule({ fadeTo = 'right' }: FadingRuleProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(colors.accent, 0.3), applyOpacity(colors.accent, 0)]}
      start={[fadeTo === 'right' ? 0 : 1, 0]}
      end={[fadeTo === 'right' ? 1 : 0, 0]}
      style={styles.rule}
    />
  );
}

const styles = StyleSheet.create({ rule: { flex: 1, height: 1 } });
