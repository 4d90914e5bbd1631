/** Bullets, numbering and Markdown checkboxes. */
const LIST_MARKER = /^(?:[-*•–]\s+|\d{1,3}[.)]\s+)?(?:\[ ?\]\s+)?/;

/** The non-blank lines of pasted `text`, without list markers. */
export function splitLines(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}
