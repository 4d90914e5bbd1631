import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { DotKind } from '@domain/calendar/dayMarks';

const DOT_SIZE = 6;

type DotProps = { kind: DotKind; style?: StyleProp<ViewStyle> };

export function Dot({ kind, style }: DotProps) {
  const styles = useStyles();
  return <View testID={`dot-${kind}`} style={[styles.dot, styles[kind], style]} />;
}

const useStyles = createStyles(({ colors, radius }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  event: { backgroundColor: colors.event },
  todo: { backgroundColor: colors.todo },
  diary: { backgroundColor: colors.diary },
}));
