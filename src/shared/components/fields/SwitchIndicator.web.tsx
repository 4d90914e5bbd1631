import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

import type { SwitchIndicatorProps } from './SwitchIndicator';

/** Drawn with views: the web's `Switch` contains an input, which must not nest in a control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  track: {
    width: 2 * sizes.iconLarge,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
  },
}));
