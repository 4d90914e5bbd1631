import { Fragment } from 'react';
import { Text } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import type { TextSpan } from '@domain/text/search';

type MarkedTextProps = { text: string; spans: readonly TextSpan[] };

/** Colors `spans`. Render it inside a `Text` or a `TextInput`, whose style it inherits. */
export function MarkedText({ text, spans }: MarkedTextProps) {
  const styles = useStyles();
  return (
    <Text>
      {spans.map((span, index) => (
        <Fragment key={span.start}>
          {text.slice(spans[index - 1]?.end, span.start)}
          <Text style={styles.mark}>{text.slice(span.start, span.end)}</Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({ mark: { color: colors.accent } }));
