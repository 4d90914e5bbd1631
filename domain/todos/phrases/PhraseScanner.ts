import type { TextSpan } from '../../text/search';

/** Replaces each character of a consumed phrase, so that offsets stay valid. */
const MASK = '\uFFFC';

/** A lookahead that admits an ambiguous phrase only at the end or directly before another phrase. */
export const AT_END = `(?=[\\s,.!?]*(?:$|${MASK}))`;

/** A lookahead that admits a phrase only directly before another phrase. */
export const BEFORE_PHRASE = `(?=\\s+${MASK})`;

/** After one of these words, a phrase is part of a name or a noun: "Edge of Tomorrow". */
const NOUN_MARKERS = 'a|an|the|of|my|our|last|about|since|black|good|cyber|easter';

/** Compiles alternatives that match whole words only. A space stands for any whitespace. */
export function compilePhrase(...alternatives: string[]): RegExp {
  const source = alternatives.join('|').replaceAll(' ', '\\s+');
  return new RegExp(
    `(?<=^|\\s)(?<!\\b(?:${NOUN_MARKERS})\\s)(?:${source})(?=[,.!?:;]*(?:$|\\s))`,
    'i',
  );
}

/** Consumes at most one phrase for each pattern from a text, and records its span. */
export class PhraseScanner {
  private readonly spans = new Map<RegExp, TextSpan>();

  constructor(private text: string) {}

  /** `parse` gets the first match in lowercase, and returns null to leave it unconsumed. */
  consume<Value>(pattern: RegExp, parse: (phrase: string) => Value | null): Value | null {
    const match = this.spans.has(pattern) ? null : pattern.exec(this.text);
    const value = match && parse(match[0].toLowerCase().replace(/\s+/g, ' '));
    if (!match || value === null) return null;

    const start = match.index;
    const end = start + match[0].length;
    this.spans.set(pattern, { start, end });
    this.text = this.text.slice(0, start) + MASK.repeat(end - start) + this.text.slice(end);
    return value;
  }

  /** In text order. */
  listSpans(): TextSpan[] {
    return [...this.spans.values()].sort((left, right) => left.start - right.start);
  }
}
