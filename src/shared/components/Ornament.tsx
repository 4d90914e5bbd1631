import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { Path, Svg } from '../svg';
import { FadingRule } from './FadingRule';

const STAR_PATH = 'M8 0Q9 7 16 8Q9 9 8 16Q7 9 0 8Q7 7 8 0Z';

/** A four-point star between two thin rules. */
export function Ornament() {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ornament}>
      <FadingRule fadeTo="left" />
      <Svg width={sizes.iconSmall} height={sizes.iconSmall} viewBox="0 0 16 16">
        <Path d={STAR_PATH} fill={colors.accent} />
      </Svg>
      <FadingRule />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  ornament: {
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.ms,
    marginVertical: spacing.sm,
  },
}));
