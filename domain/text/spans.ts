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

/** The first occurrence of each text that has not grown into a longer word since. */
export function findDismissedSpans(line: string, dismissedTexts: readonly string[]): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const text of dismissedTexts) {
    const isMatch = ({ index }: RegExpExecArray) =>
      line.startsWith(text, index) &&
      !/\w/.test(line.charAt(index + text.length)) &&
      spans.every(({ start }) => start !== index);
    const start = Array.from(line.matchAll(/(?<!\w)\S/g)).find(isMatch)?.index;
    if (start !== undefined) spans.push({ start, end: start + text.length });
  }
  return spans;
}
