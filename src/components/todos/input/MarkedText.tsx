import { Text } from 'react-native';

import { StyledSpans } from '@/shared/components/StyledSpans';
import { createStyles } from '@/theme/createStyles';
import type { TextSpan } from '@domain/text/search';

type MarkedTextProps = { text: string; spans: readonly TextSpan[] };

/** Colors `spans`. Render it inside a `Text` or a `TextInput`, whose style it inherits. */
export function MarkedText({ text, spans }: MarkedTextProps) {
  const styles = useStyles();
  return (
    <Text>
      <StyledSpans text={text} spans={spans} spanStyle={styles.mark} />
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: { color: colors.accent, backgroundColor: colors.accentTint },
}));
