import { Fragment } from 'react';
import { Text } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { findTermSpans } from '@domain/text/search';

type HighlightedTextProps = {
  text: string;
  /** Folded terms from `parseSearchTerms`. */
  terms: readonly string[];
};

/** Marks the matches in `text`. Render it inside a `Text`, whose style it inherits. */
export function HighlightedText({ text, terms }: HighlightedTextProps) {
  const styles = useStyles();
  const spans = terms.length > 0 ? findTermSpans(text, terms) : [];
  return (
    <>
      {spans.map((span, index) => (
        <Fragment key={span.start}>
          {text.slice(spans[index - 1]?.end, span.start)}
          <Text style={styles.match}>{text.slice(span.start, span.end)}</Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end)}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.accent, backgroundColor: colors.accentTint },
}));
