import { countCodePoints, isBlank, MAX_TITLE_LENGTH, truncateText } from '../text/text';

/** Collects the ways in which one item was adapted. A set, so that a repeated remark shows once. */
export type Adaptations = Set<string>;

export function toSingleLine(text: string): string {
  return text.replace(/\s*[\n\r\t]\s*/g, ' ').trim();
}

/** Ends in an ellipsis if `text` had more than `maxLength` code points. */
export function shortenText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) return text;
  return `${truncateText(text, maxLength - 1).trimEnd()}…`;
}

/** A long title is shortened, and opens the note in full. The note is never cut. */
export function fitTitleAndNote(
  rawTitle: string,
  paragraphs: readonly string[],
  adaptations: Adaptations,
): { title: string; note: string | null } {
  const fullTitle = toSingleLine(rawTitle);
  const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
  if (title === '') adaptations.add('It had no title, so it is called “Untitled”.');
  if (title !== fullTitle) adaptations.add('The title was too long, so all of it is in the note.');

  const note = [title === fullTitle ? '' : fullTitle, ...paragraphs]
    .filter((paragraph) => !isBlank(paragraph))
    .join('\n\n');
  return { title: title || 'Untitled', note: note || null };
}
