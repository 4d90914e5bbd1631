import { diffIndices } from 'node-diff3';

import type { LocalDate } from '../dates/localDate';
import {
  countCodePoints,
  isBlank,
  MAX_TEXT_LENGTH,
  sanitizeText,
  truncateText,
} from '../text/text';

const EXCERPT_LENGTH = 240;

/** A sentence or a line, with the white space that follows it. */
const SENTENCE = /.*?(?:[.!?…](?=\s)|[。！？\n]|$)\s*/gs;

/** The editor refuses longer text, so that an entry with its overflow still fits one sync op. */
export const MAX_EDITOR_LENGTH = 5 * MAX_TEXT_LENGTH;

/** Splits `text` into consecutive parts that each satisfy the length limit. */
export function splitBody(text: string): string[] {
  const parts: string[] = [];
  let rest = sanitizeText(text);
  while (countCodePoints(rest) > MAX_TEXT_LENGTH) {
    const part = truncateText(rest, MAX_TEXT_LENGTH);
    parts.push(part);
    rest = rest.slice(part.length);
  }
  return [...parts, rest];
}

/** The start of `body` on one line. Rows truncate it further to fit. */
export function getExcerpt(body: string): string {
  const text = body.trim();
  const excerpt = truncateText(text, EXCERPT_LENGTH);
  return excerpt.replace(/\s+/g, ' ') + (excerpt.length < text.length ? '…' : '');
}

export function appendParagraph(body: string, paragraph: string): string {
  if (isBlank(paragraph)) return body;
  return isBlank(body) ? paragraph : `${body.trimEnd()}\n\n${paragraph}`;
}

/** Appends the sentences of `version` that `body` lacks. */
export function appendDifference(body: string, version: string): string {
  const sentences = splitSentences(version);
  const trimAll = (texts: string[]) => texts.map((text) => text.trim());
  return diffIndices(trimAll(splitSentences(body)), trimAll(sentences))
    .map(({ buffer2: [start, length] }) => sentences.slice(start, start + length).join(''))
    .reduce((text, passage) => appendParagraph(text, passage.trimEnd()), body);
}

function splitSentences(text: string): string[] {
  return text.match(SENTENCE)?.filter((sentence) => !isBlank(sentence)) ?? [];
}

/** Starts a timed line. `timeLabel` is already formatted for the device's locale. */
export function appendMoment(body: string, timeLabel: string): string {
  const prefix = `${timeLabel} – `;
  return body.endsWith(prefix) ? body : appendParagraph(body, prefix);
}

export function getWritingPrompt(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'How is your day going?';
  return date < today ? 'How was this day?' : 'What do you hope for this day?';
}
