import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { DotKind } from '@domain/calendar/dayMarks';

const DOT_SIZE = 6;
const MAX_EXTRA_WIDTH = 14;

type DotProps = {
  kind: DotKind;
  /** From 0, a circle, to 1, the longest pill. */
  elongation?: number;
  style?: StyleProp<ViewStyle>;
};

export function Dot({ kind, elongation = 0, style }: DotProps) {
  const styles = useStyles();
  const pillStyle = elongation > 0 && {
    width: DOT_SIZE + Math.round(elongation * MAX_EXTRA_WIDTH),
  };
  return <View testID={`dot-${kind}`} style={[styles.dot, styles[kind], pillStyle, style]} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  event: { backgroundColor: colors.event },
  todo: { backgroundColor: colors.todo },
  laterRound: { borderWidth: 1, borderColor: colors.todo },
  diary: { backgroundColor: colors.diary },
}));
