import { StyleSheet } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Gradient } from './Gradient';

type FadingRuleProps = { fadeTo?: 'left' | 'right' };

/** A gold hairline that fills the free width of its row. */
export function FadingRule({ fadeTo = 'right' }: FadingRuleProps) {
  const { colors } = useTheme();
  return (
    <Gradient
      colors={[applyOpacity(colors.accent, 0.3), applyOpacity(colors.accent, 0)]}
      to={fadeTo}
      style={styles.rule}
    />
  );
}

const styles = StyleSheet.create({ rule: { flex: 1, height: 1 } });
