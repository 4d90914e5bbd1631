import { findTermSpans, foldText } from '../text/search';
import { truncateText } from '../text/text';

const LEADING_LENGTH = 24;
const EXCERPT_LENGTH = 140;
const WINDOW_LENGTH = 200;
const LOW_SURROGATE_AT_START = /^[\uDC00-\uDFFF]/;

/** Locating a span is slow, so it runs only on the first window of `text` that has a match. */
function findFirstMatchIndex(text: string, terms: readonly string[]): number | null {
  for (let start = 0; start < text.length; start += WINDOW_LENGTH) {
    // Windows overlap by half, so that a term is never split by all of them.
    const window = text.slice(start, start + 2 * WINDOW_LENGTH);
    const foldedWindow = foldText(window);
    if (terms.some((term) => foldedWindow.includes(term))) {
      return start + (findTermSpans(window, terms)[0]?.start ?? 0);
    }
  }
  return null;
}

/** One line of `text` that starts shortly before its first match, or null if it has none. */
export function getMatchExcerpt(text: string, terms: readonly string[]): string | null {
  const matchIndex = terms.length > 0 ? findFirstMatchIndex(text, terms) : null;
  if (matchIndex === null) return null;

  const leadingStart = Math.max(matchIndex - LEADING_LENGTH, 0);
  const leadingText = text.slice(leadingStart, matchIndex);
  const head = leadingStart === 0 ? leadingText : `…${dropPartialWord(leadingText)}`;
  const tail = truncateText(text.slice(matchIndex), EXCERPT_LENGTH);
  const ellipsis = matchIndex + tail.length < text.length ? '…' : '';
  return `${head}${tail}${ellipsis}`.replace(/\s+/g, ' ').trim();
}

/**
 * Also drops a field separator that would come first. Text without spaces, such as Chinese, loses
 * only a split surrogate pair.
 */
function dropPartialWord(text: string): string {
  return text.replace(/^\S*\s+(?:· )?/, '').replace(LOW_SURROGATE_AT_START, '');
}
