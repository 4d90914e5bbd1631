import { Fragment } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { TextSpan } from '@domain/text/search';

type StyledSpansProps = { text: string; spans: readonly TextSpan[]; spanStyle: TextStyle };

/** `text` with `spanStyle` on its sorted `spans`. Render it inside a `Text`. */
export function StyledSpans({ text, spans, spanStyle }: StyledSpansProps) {
  return (
    <>
      {spans.map((span, index) => (
        <Fragment key={span.start}>
          {text.slice(spans[index - 1]?.end, span.start)}
          <Text style={spanStyle}>{text.slice(span.start, span.end)}</Text>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end)}
    </>
  );
}
