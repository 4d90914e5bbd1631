import type { TextSpan } from './search';

/** Replaces each code unit inside `spans` with `mask`, so that offsets stay valid. */
export function maskSpans(text: string, spans: readonly TextSpan[], mask: string): string {
  return spans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + mask.repeat(end - start) + masked.slice(end),
    text,
  );
}

export function sortSpans<Span extends TextSpan>(spans: readonly Span[]): Span[] {
  return [...spans].sort((left, right) => left.start - right.start);
}

/** `spans` must be sorted. Punctuation that only separated a removed span goes with it. */
export function removeSpans(text: string, spans: readonly TextSpan[]): string {
  if (spans.length === 0) return text.trim();
  return [0, ...spans.map((span) => span.end)]
    .map((start, index) => text.slice(start, spans[index]?.start))
    .map((part) => part.replace(/^[\s,.!?:;–—-]+(?:\s|$)|[\s,:;–—-]+$/g, '').trim())
    .filter(Boolean)
    .join(' ')
    .replace(/ ?\( \)| (?=\))|(?<=\() /g, '')
    .trim();
}
