import type { LucideIconData } from '@lucide/icons';
import { View } from 'react-native';

import { applyOpacity } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import type { Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon } from './Icon';

const ICON_SIZE_RATIO = 0.46;

type IconCircleProps = { icon: LucideIconData; tone?: Tone; color?: string; size?: number };

/** A decorative icon in a tinted circle. */
export function IconCircle({ icon, tone = 'accent', color, size = 44 }: IconCircleProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = color ?? colors[tone];
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderColor: applyOpacity(tint, 0.7),
          backgroundColor: applyOpacity(tint, 0.1),
        },
      ]}
    >
      <Icon icon={icon} color={tint} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
}));
