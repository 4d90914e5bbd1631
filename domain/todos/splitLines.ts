/** Bullets, numbering and Markdown checkboxes. */
const LIST_MARKER = /^(?:[-*•–]\s+|\d{1,3}[.)]\s+)?(?:\[ ?\]\s+)?/;

/** The non-blank lines of `text`. Several lines are a list, and lose their list markers. */
export function splitLines(text: string): string[] {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter(Boolean);
  return lines.length > 1 ? lines.map((line) => line.replace(LIST_MARKER, '')) : lines;
}
