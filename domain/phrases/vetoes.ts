import { joinTokens, type Phrase } from './phrases';
import { hasUnreadRemainder } from './remainders';
import { hasDay, statesDay, type Token } from './tokens';
import { hasPriceVerb, introducesAttribute, MONTH, WEEKDAY } from './vocabulary';

// chrono reads any word that could be a date. These rules decide which ones are meant as a schedule.

/** After one of these words, a phrase names something or lies in the past: "Edge of Tomorrow". */
const REFERENCE_PREFIX = new RegExp(
  '(?:\\b(?:an?|the|of|my|our|your|their|about|re|to|since|last|past|previous|not|except|' +
    'every|each|other|next|usa)\\s+|[^\\s(])$',
);

/** These words make a name or a position of a weekday: "Black Friday", "first Monday of May". */
const WEEKDAY_PREFIX =
  /\b(?:black|good|cyber|easter|ash|palm|shrove|holiday|first|second|third|fourth|\d(?:st|nd|rd|th))\s+$/;

/** After one of these words, a number is a label or an amount: "room 3/12". */
const NUMBER_PREFIX =
  /(?:\b(?:chapters?|pages?|part|step|episode|room|flat|size|version|scored?|rated?|ratio|look at)\s+|[£$€#])$/;

/** The end of the text or a clause, or a word that cannot be a noun that the phrase describes. */
const BOUNDARY = new RegExp(
  '^(?:\\s*(?:$|[^\\w\\s\\u00C0-\\u1FFF%/-]|-\\s)|\\s+(?:with|w/|about|re|at|in|on|to|for|from|by|via|' +
    'outside|near|over|online|and|then|if|so|before|after|when|please|bring|the|a|my|p[1-4])(?![\\w-]))',
);

/** A plural noun that a range of numbers counts: "questions 1-5". */
const PLURAL_NOUN_PREFIX = /(?<!day|end|ing|noon|night|tue|thur|s)s\s+$/;

const STREET_NAME =
  /^(?:\s+\S+){1,2}\s+(?:street|st|road|rd|avenue|ave|lane|drive|close|place|square|way)\b/;

const PAYMENT_PREFIX = /\b(?:pay|owe|send|give|transfer|refund)\s+(?:(?!at\b)\S+\s+){0,2}$/;

const BILLING_PREFIX = /^(?:bill|invoice|quote)\s+\S+\s+$/;

/** A book whose chapter and verse may follow. It is matched against the text as typed. */
const BOOK_PREFIX =
  /(?:\b(?:[Rr]e(?:re)?ad|[Ss]tudy|[Mm]emori[sz]e|[Rr]ecite)\s+(?:[123] )?[A-Z]\w+|\b(?:[Pp]salms?|[Vv]erses?|[Ss]urah?))\s+$/;

const FRACTION = /^(?:1\/[2348]|2\/3|3\/[48]|[57]\/8|24\/7)$/;

/** Excludes the words that often describe a noun: "sun cream", "2nd floor". */
const DAY_NAME = new RegExp(`day|tomorrow|\\d/\\d|\\b(?!sun\\b)(?:${WEEKDAY}|${MONTH})\\b`);

/** A token's own text, and the text on either side of it. */
type Surroundings = { before: string; word: string; after: string };

function isOrdinaryNumber({ before, word, after }: Surroundings): boolean {
  if (FRACTION.test(word)) {
    return !/(?:\bon|\bdue|\buntil|day)\s+$/.test(before) && !/^\s+(?:at\s+)?\d/.test(after);
  }
  const isVerse = /^\d:\d[^05]$/.test(word) && !/(?:\bat|\bby|@|day|tomorrow)\s*$/.test(before);
  const isNumberRange = /^\d+(?:[-–]| to )\d+$/.test(word) && PLURAL_NOUN_PREFIX.test(before);
  const isHouseNumber = /^\d+$/.test(word) && STREET_NAME.test(after);
  const isAmount = /^\d+\.\d\d$/.test(word) && PAYMENT_PREFIX.test(before);
  const isPrice = /^[12]\d{3}$/.test(word) && hasPriceVerb(before);
  return (
    isVerse || isAmount || isPrice || isNumberRange || isHouseNumber || NUMBER_PREFIX.test(before)
  );
}

/** Whether `token` is an ordinary word, even beside another token. `typedText` keeps its case. */
export function isOrdinaryWord(token: Token, text: string, typedText: string): boolean {
  const before = text.slice(0, token.start);
  const word = text.slice(token.start, token.end);
  const after = text.slice(token.end);
  const typedPrefix = typedText.slice(0, token.end);

  const isName = /(?:SAT|[A-Z]\w+ (?:Noon|Midnight)|Day After Tomorrow)$/.test(typedPrefix);
  if (isName || after.startsWith("'")) return true;
  if (token.parts.durationMinutes && BILLING_PREFIX.test(before)) return true;
  const isVerseOrRatio =
    BOOK_PREFIX.test(typedText.slice(0, token.start)) || /^\s+(?:scale|ratio)\b/.test(after);
  if (isVerseOrRatio && /^\d+:\d+$/.test(word)) return true;
  if (/^(?:sun|sat|wed)$/.test(word)) {
    return /\b(?:some|the|more|no|in|gets?|winter|he|she|we|they|i)\s+$/.test(before);
  }
  // chrono takes "room 12 - 3pm" for a range of times.
  const isBareNumber = (token.isAmbiguous && /^(?:\d|one$)/.test(word)) || /^\d+ - /.test(word);
  return isBareNumber && isOrdinaryNumber({ before, word, after });
}

/** Whether the word before `phrase` makes it a name, or puts it in the past. */
function hasReferencePrefix({ start, end, parts, tokens }: Phrase, text: string): boolean {
  const before = text.slice(0, start);
  if (!statesDay(parts) && /\b(?:yesterday|last night|ago)\s+$/.test(before)) return true;

  const isBare = tokens[0]?.start === start;
  if (isBare && introducesAttribute(before) && !BOUNDARY.test(text.slice(end))) return true;

  const hasOwnPreposition = /^(?:on|by|at|due|in|every)\b/.test(text.slice(start, end));
  const isNamedWeekday = tokens[0]?.parts.weekday !== undefined && WEEKDAY_PREFIX.test(before);
  return !hasOwnPreposition && (isNamedWeekday || REFERENCE_PREFIX.test(before));
}

/** "Notes from Monday", "hold until Friday" and "set the alarm for 7am" give no due date. */
function hasReferencePreposition(phrase: Phrase, text: string, hasRepeat: boolean): boolean {
  const words = text.slice(phrase.start, phrase.end);
  const { time, endTime, until, length, durationMinutes } = phrase.parts;
  if (/^for\b/.test(words)) return !statesDay(phrase.parts) && !durationMinutes && !length;

  const isRange = (time && endTime) ?? (hasDay(phrase.parts) && (until ?? length));
  return /^(?:from|until|till?|through|thru|ending|ends)\b/.test(words) && !hasRepeat && !isRange;
}

/** The part of a reference that is a schedule after all: "notes from Monday by tomorrow". */
function findTrailingPhrases({ tokens }: Phrase, text: string): Phrase[] {
  const index = tokens.findIndex((token, position) => {
    const previous = tokens[position - 1];
    const words = previous ? text.slice(previous.end, token.end) : '';
    return /^[\s,]*(?:today|tonight|tomorrow|every|by|due)\b/.test(words);
  });
  return index < 0 ? [] : joinTokens(tokens.slice(index), text);
}

/** Whether `phrase` describes the word that follows it: "Sunday roast", "3/4 inch". */
function isAttributive({ start, end, tokens, parts }: Phrase, text: string): boolean {
  const after = text.slice(end);
  if (/^[/.-]?[\w\u00C0-\u1FFF]/.test(after)) return true;
  if (!tokens.at(-1)?.isAmbiguous || BOUNDARY.test(after)) return false;

  const hasContext = tokens[0]?.start !== start || (tokens.length > 1 && parts.time !== undefined);
  if ((hasContext || start === 0) && /\d:\d\d$/.test(text.slice(start, end))) return false;
  return start > 0 || !(hasContext || tokens.some((token) => !token.isAmbiguous));
}

/** A time alone would mean today, which "Friday drinks at 6pm" contradicts. */
function reconcileUnselectedDay(
  selected: Phrase[],
  phrases: readonly Phrase[],
  text: string,
): Phrase[] {
  const isTimeOnly =
    selected.some(({ parts }) => parts.time) && !selected.some(({ parts }) => statesDay(parts));
  const dayPhrase = phrases.find(
    ({ start, end, parts }) => hasDay(parts) && DAY_NAME.test(text.slice(start, end)),
  );
  if (!isTimeOnly || !dayPhrase) return selected;
  return dayPhrase.tokens[0]?.start === 0 ? [dayPhrase, ...selected] : [];
}

/**
 * The phrases that are meant as a schedule. Returns none if reading them would leave a part of that
 * schedule in the title.
 */
export function selectSchedulePhrases(phrases: readonly Phrase[], text: string): Phrase[] {
  const hasRepeat = phrases.some((phrase) => phrase.parts.rule && !isAttributive(phrase, text));
  const candidates = phrases.flatMap((phrase) =>
    hasReferencePrefix(phrase, text) || hasReferencePreposition(phrase, text, hasRepeat)
      ? findTrailingPhrases(phrase, text)
      : phrase,
  );
  const standalone = candidates.filter((phrase) => !isAttributive(phrase, text));

  // In "Lunch at 1 Pizza Express tomorrow", the attributive phrase may be the time after all.
  const hasTime = ({ parts }: Phrase) => parts.time !== undefined;
  if (candidates.some(hasTime) && !standalone.some(hasTime)) return [];

  const selected = reconcileUnselectedDay(standalone, phrases, text);
  return hasUnreadRemainder(selected, text) ? [] : selected;
}
