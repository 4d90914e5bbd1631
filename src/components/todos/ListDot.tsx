import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import type { TodoListRow } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

const DOT_SIZE = 10;

type ListDotProps = { list: TodoListRow };

export function ListDot({ list }: ListDotProps) {
  const { visionColors } = useTheme();
  const styles = useStyles();
  return <View style={[styles.dot, { backgroundColor: visionColors[getVisionColor(list)] }]} />;
}

const useStyles = createStyles(({ radius }) => ({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
}));
