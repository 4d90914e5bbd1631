import { dequal } from 'dequal';

import { hasDay, type ScheduleParts, type Token } from './tokens';
import type { TextSpan } from '../text/search';

/** A run of adjacent tokens. Its span includes the prepositions that introduce it. */
export type Phrase = TextSpan & { tokens: Token[]; parts: ScheduleParts };

const START_WORD = '(?:from|start(?:ing|s)|beginning)';
const END_WORD = '(?:until|till?|through|thru|end(?:ing|s))';
const MODIFIER =
  '(?:this(?: coming)?|early|later|(?:some|any) ?time|around|approx|roughly|between)';

const LEADING_WORDS = new RegExp(
  `(?<=^|[\\s(])(?:(?:due|repeat(?:s|ing)?|${START_WORD}|${END_WORD}):?\\s+)?` +
    `(?:(?:on|by|no later than|at(?: about)?|before|after|from|for|during)\\s+|@\\s*)?` +
    `(?:${MODIFIER}\\s+)?$`,
);

/** A preposition that belongs to the verb before it: "log on tomorrow", "drop by Friday". */
const VERB_PARTICLE =
  /\bon\s+(?=to(?:day|morrow|night)|every|each|next|this)|(?<=\b(?:drop|stop|pop|swing|come) )by\s+/g;

/** What may separate two tokens of one phrase. */
const GAP = new RegExp(
  `^(?:[\\s,.@&/–—-]|\\b(?:on|by|no later than|at|about|before|after|for|in|during|of|the|due|and|or|to|then|` +
    `repeat(?:s|ing)?|start|${START_WORD}|${END_WORD}|${MODIFIER})\\b)*$`,
);

const START_GAP = new RegExp(`\\b(?:start|${START_WORD})\\b`);
const END_GAP = new RegExp(`\\b(?:to|${END_WORD})\\b`);

/** Two different values for one part contradict each other. */
export function mergeParts(left: ScheduleParts, right: ScheduleParts): ScheduleParts {
  const merged = { ...left, ...right };
  return dequal(merged, { ...right, ...left }) ? merged : { ...merged, isUnsupported: true };
}

function addEndDay(parts: ScheduleParts, day: ScheduleParts): ScheduleParts {
  const until = mergeParts(parts.until ?? {}, day);
  return { ...parts, until, ...(until.isUnsupported && { isUnsupported: true }) };
}

/** `gap` is the text before the token, which says whether it is a start or an end. */
function addToken(parts: ScheduleParts, added: ScheduleParts, gap: string): ScheduleParts {
  const isDash = /^\s*[–—-]\s*$/.test(gap);
  if (/\bor\b/.test(gap)) return { ...parts, isUnsupported: true };

  if (hasDay(added)) {
    if (/\bafter\b/.test(gap)) return { ...parts, isUnsupported: true };
    if (START_GAP.test(gap)) return mergeParts(parts, { ...added, isLowerBound: true });
    const isEnd = END_GAP.test(gap) || parts.until || (isDash && hasDay(parts));
    return isEnd ? addEndDay(parts, added) : mergeParts(parts, added);
  }
  const isEndTime = added.time && (END_GAP.test(gap) || (isDash && parts.time));
  return mergeParts(parts, isEndTime ? { endTime: added.time } : added);
}

/** The offset at which the prepositions before `token` begin. */
function findPhraseStart(token: Token, text: string): number {
  let before = text.slice(0, token.start);
  // "The" is part of "the 15th" and "the end of May", but makes a noun of "the 3pm" and "the sun".
  const takesArticle = /^(?:\d+(?:st|nd|rd|th)|end|start|beginning|first|last)\b/;
  if (takesArticle.test(text.slice(token.start))) before = before.replace(/\bthe\s+$/, '');
  if (token.parts.period?.defaultDate === null) before = before.replace(/\bin\s+$/, '');

  const start = LEADING_WORDS.exec(before)?.index ?? before.length;
  const particle = Array.from(text.matchAll(VERB_PARTICLE)).find(({ index }) => index === start);
  return start + (particle?.[0].length ?? 0);
}

/** `tokens` must be sorted, and `text` lowercase. */
export function joinTokens(tokens: readonly Token[], text: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const token of tokens) {
    let phrase = phrases.at(-1);
    if (!phrase || !GAP.test(text.slice(phrase.end, token.start))) {
      const start = findPhraseStart(token, text);
      phrase = { start, end: start, tokens: [], parts: {} };
      phrases.push(phrase);
    }
    phrase.parts = addToken(phrase.parts, token.parts, text.slice(phrase.end, token.start));
    phrase.tokens.push(token);
    phrase.end = token.end;
  }
  return phrases;
}
