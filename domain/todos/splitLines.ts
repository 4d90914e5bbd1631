/** `start` is the offset of `text` in the pasted text. */
export type PastedLine = { text: string; start: number; isDone: boolean };

/** Bullets, numbering and checkboxes. */
const LIST_MARKER = /^(?:[-*+•◦–](?:\s+|$)|\d{1,3}[.)]\s+)?(?:(?:\[[ x]?\]|[☐☑])(?:\s+|$))?/i;
const DONE_MARK = /[x☑]/i;
const HORIZONTAL_RULE = /^[-*_=~–—─\s]+$/;

function removeListMarker({ text, start }: PastedLine): PastedLine {
  const [marker = ''] = LIST_MARKER.exec(text) ?? [];
  return {
    text: text.slice(marker.length),
    start: start + marker.length,
    isDone: DONE_MARK.test(marker),
  };
}

/** The non-blank lines of `text`. Several lines are a list, and lose their markers and rules. */
export function splitLines(text: string): PastedLine[] {
  const lines = Array.from(text.matchAll(/\S.*/g), ({ 0: line, index }) => ({
    text: line.trimEnd(),
    start: index,
    isDone: false,
  }));
  if (lines.length === 1) return lines;
  return lines
    .filter((line) => !HORIZONTAL_RULE.test(line.text))
    .map(removeListMarker)
    .filter((line) => line.text !== '');
}
