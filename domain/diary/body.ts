import type { LocalDate } from '../dates/localDate';
import { countCodePoints, MAX_TEXT_LENGTH, truncateText } from '../text/text';

const EXCERPT_LENGTH = 240;

/** The start of `body` on one line. Rows truncate it further to fit. */
export function getExcerpt(body: string): string {
  const text = body.trim();
  const excerpt = truncateText(text, EXCERPT_LENGTH);
  return excerpt.replace(/\s+/g, ' ') + (excerpt.length < text.length ? '…' : '');
}

export function appendParagraph(body: string, paragraph: string): string {
  return body.trim() === '' ? paragraph : `${body.trimEnd()}\n\n${paragraph}`;
}

/** Starts a timed line. `timeLabel` is already formatted for the device's locale. */
export function appendMoment(body: string, timeLabel: string): string {
  const prefix = `${timeLabel} – `;
  return body.endsWith(prefix) ? body : appendParagraph(body, prefix);
}

/** Negative when `body` exceeds the limit. */
export function countRemainingCharacters(body: string): number {
  return MAX_TEXT_LENGTH - countCodePoints(body);
}

export function getWritingPrompt(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'How is your day going?';
  return date < today ? 'How was this day?' : 'What do you hope for this day?';
}
