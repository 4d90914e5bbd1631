import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

import { FadingRule } from './FadingRule';

/** Drawn in a box of 16 by 16. */
export const STAR_PATH = 'M8 0Q9 7 16 8Q9 9 8 16Q7 9 0 8Q7 7 8 0Z';

/** A four-point star between two thin rules. */
export function StarDivider() {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.divider}>
      <FadingRule fadeTo="left" />
      <Svg width={sizes.iconSmall} height={sizes.iconSmall} viewBox="0 0 16 16">
        <Path d={STAR_PATH} fill={colors.accent} />
      </Svg>
      <FadingRule />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  divider: {
    width: 200,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.ms,
    marginVertical: spacing.sm,
  },
}));
