import { ScrollView, View, type ViewProps } from 'react-native';

import { createStyles } from '@/theme/createStyles';

export type ChipRowProps = ViewProps & {
  /** `scroll` is one line that extends over the screen's side padding. */
  layout?: 'scroll' | 'wrap';
};

export function ChipRow({ layout = 'scroll', style, ...props }: ChipRowProps) {
  const styles = useStyles();
  if (layout === 'wrap') return <View style={[styles.wrap, style]} {...props} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, style]}
      contentContainerStyle={styles.scrollContent}
      {...props}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
}));
