import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { DotKind } from '@domain/calendar/dayMarks';

import { DOT_SHAPE } from './dayDotsStyle';

type DotProps = { kind: DotKind; style?: StyleProp<ViewStyle> };

export function Dot({ kind, style }: DotProps) {
  const styles = useStyles();
  return <View testID={`dot-${kind}`} style={[styles.dot, styles[kind], style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  dot: DOT_SHAPE,
  event: { backgroundColor: colors.event },
  todo: { backgroundColor: colors.todo },
  diary: { backgroundColor: colors.diary },
}));
