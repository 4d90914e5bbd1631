import { DAY_TOKENIZERS } from './dayTokenizers';
import { joinTokens, mergeParts, type Phrase } from './phrases';
import { REPEAT_TOKENIZERS } from './repeatTokenizers';
import { endsBeforeRepeating, resolveSchedule, type Schedule } from './resolveSchedule';
import { LENGTH_TOKENIZERS, TIME_TOKENIZERS } from './timeTokenizers';
import { hasDay, TOKEN_MASK, type ScheduleContext, type ScheduleParts, type Token } from './tokens';
import { isOrdinaryWord, selectSchedulePhrases } from './vetoes';
import type { TextSpan } from '../text/search';
import { maskSpans, sortSpans } from '../text/spans';
import { toHalfWidth } from '../text/text';

/** `spans` locate the phrases in the text, in order. */
export type ParsedSchedule = { schedule: Schedule; spans: TextSpan[] };

/** Longer text is prose, and would be slow to read on each keystroke. */
const MAX_TEXT_LENGTH = 500;

/** Reads as punctuation, so that a phrase beside an excluded span is at the end of a clause. */
const EXCLUDED_MASK = '|';

/** Quotations, links and e-mail addresses. */
const LITERAL_TEXT = /["“][^"”]*["”]|(?<!\S)\S+(?::\/\/|@\w+\.)\S+/g;

/** The text before a letter that is a label: "page A", "Part A", "Q&A". */
const LABEL_PREFIX =
  /&$|\b(?:appendix|block|building|class|exercise|flat|gate|group|hall|hepatitis|option|page|paper|part|room|section|team|terminal|unit|vitamin)\s$/i;

/** A period that is the object of the title's verb: "Plan next week on Friday". */
const PLANNED_PERIOD =
  /^(?:plan (?:next (?:week|month|year)|tomorrow)|(?:plan|review) (?:the|my|this) (?:day|week|month|year))(?![\w']| after (?:tomorrow|next))/;

/** These words introduce something that may have a date of its own. */
const NEW_SUBJECT = /\b(?:about|re|for|to|if|that|whether)\b/;

/** In order of precedence. */
const TOKENIZERS = [
  ...REPEAT_TOKENIZERS,
  ...LENGTH_TOKENIZERS,
  ...DAY_TOKENIZERS,
  ...TIME_TOKENIZERS,
];

/** Whether the capital A at `index` is a label. In "Pick A Monday" and "in A Week" it is an article. */
function isLetterLabel(text: string, index: number): boolean {
  return (
    LABEL_PREFIX.test(text.slice(0, index)) ||
    /^A\s+(?:today|tonight|tomorrow)\b/.test(text.slice(index))
  );
}

/** Offsets are unchanged, which is why only ASCII letters become lowercase. */
function normalizeText(text: string): string {
  const maskText = (match: string) => EXCLUDED_MASK.repeat(match.length);
  return toHalfWidth(text)
    .replace(/\bA(?=\s)/g, (letter, index) => (isLetterLabel(text, index) ? EXCLUDED_MASK : letter))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase())
    .replaceAll('’', "'")
    .replace(LITERAL_TEXT, maskText)
    .replace(PLANNED_PERIOD, maskText);
}

function tokenizeText(text: string, context: ScheduleContext): Token[] {
  const tokens: Token[] = [];
  let remainingText = text;
  for (const tokenize of TOKENIZERS) {
    const foundTokens = tokenize(remainingText, context);
    remainingText = maskSpans(remainingText, foundTokens, TOKEN_MASK);
    tokens.push(...foundTokens);
  }
  return sortSpans(tokens);
}

/** "5 times", "for 3 days" and "in March" are title words unless they bound something. */
function removeUnusedBounds(tokens: readonly Token[]): Token[] {
  const hasRepeat = tokens.some(({ parts }) => parts.rule);
  return tokens.filter(({ start, parts }, index) => {
    const followsToken = start - (tokens[index - 1]?.end ?? -Infinity) <= ' in '.length;
    if (hasRepeat) return true;
    if (parts.length || parts.period?.defaultDate === null) return followsToken;
    return parts.count === undefined;
  });
}

function statesSameField(left: ScheduleParts, right: ScheduleParts): boolean {
  const hasTime = (parts: ScheduleParts) => parts.time !== undefined;
  const hasRule = (parts: ScheduleParts) => parts.rule !== undefined;
  return [hasDay, hasTime, hasRule].some((hasField) => hasField(left) && hasField(right));
}

/** In "Call tomorrow about the party on Friday", the second date belongs to the title. */
function removeRepeatedFields(phrases: readonly Phrase[], text: string): Phrase[] {
  const kept: Phrase[] = [];
  for (const phrase of phrases) {
    const isInTitle = kept.some(
      ({ end, parts }) =>
        statesSameField(parts, phrase.parts) && NEW_SUBJECT.test(text.slice(end, phrase.start)),
    );
    if (!isInTitle) kept.push(phrase);
  }
  return kept;
}

/** In "Cook for next week every Sunday", the period belongs to the title and ends no repeat. */
function findTitlePeriod(tokens: readonly Token[], statedParts: ScheduleParts): Token | undefined {
  const firstToken = tokens.find(({ parts }) => parts.period ?? parts.rule);
  const isPeriod = firstToken && !firstToken.parts.rule;
  return isPeriod && endsBeforeRepeating(statedParts) ? firstToken : undefined;
}

/**
 * Reads one schedule from English `typedText`, such as "Team call every Tuesday at 8am", and ignores
 * `excludedSpans`. A phrase is read whole or not at all: the result is null if the text has no
 * schedule, contradicts itself, or states one that cannot be stored.
 */
export function parseSchedule(
  typedText: string,
  context: ScheduleContext,
  excludedSpans: readonly TextSpan[] = [],
): ParsedSchedule | null {
  if (typedText.length > MAX_TEXT_LENGTH) return null;

  const text = normalizeText(maskSpans(typedText, excludedSpans, EXCLUDED_MASK));
  const tokens = tokenizeText(text, context).filter(
    (token) => !isOrdinaryWord(token, text, typedText),
  );
  const candidates = joinTokens(removeUnusedBounds(tokens), text);
  const phrases = removeRepeatedFields(selectSchedulePhrases(candidates, text), text);

  // A length alone, as in "Run for 30 minutes", schedules nothing.
  const phraseTokens = phrases.flatMap((phrase) => phrase.tokens);
  if (phraseTokens.every(({ parts }) => parts.durationMinutes ?? parts.length)) return null;

  const parts = phrases.map((phrase) => phrase.parts).reduce(mergeParts);
  const titlePeriod = findTitlePeriod(phraseTokens, parts);
  if (titlePeriod) return parseSchedule(typedText, context, [...excludedSpans, titlePeriod]);

  const schedule = resolveSchedule(parts, text, context);
  return schedule && { schedule, spans: phrases.map(({ start, end }) => ({ start, end })) };
}
