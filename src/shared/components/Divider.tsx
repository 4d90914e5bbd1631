import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';

type DividerProps = {
  /** Aligns the rule with the content of list rows. */
  isInset?: boolean;
};

export function Divider({ isInset = false }: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.rule, isInset && styles.inset]} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  rule: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.md },
}));
