import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';

type ProgressBarProps = {
  /** 0–1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: string;
};

export function ProgressBar({ progress, label, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radius.pill },
}));
