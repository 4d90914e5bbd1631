import { createStyles } from '@/theme/createStyles';
import { findTermSpans } from '@domain/text/search';

import { StyledSpans } from './StyledSpans';

type HighlightedTextProps = {
  text: string;
  /** Folded terms from `parseSearchTerms`. */
  terms: readonly string[];
};

/** Marks the matches in `text`. Render it inside a `Text`, whose style it inherits. */
export function HighlightedText({ text, terms }: HighlightedTextProps) {
  const styles = useStyles();
  if (terms.length === 0) return text;
  return <StyledSpans text={text} spans={findTermSpans(text, terms)} spanStyle={styles.match} />;
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.accent, backgroundColor: colors.accentTint },
}));
