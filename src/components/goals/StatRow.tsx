import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';

/** Spreads figures across the width, and wraps them when the text is large. */
export function StatRow({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.row, style]} {...props} />;
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
