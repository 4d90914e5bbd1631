import { getNameKey } from './namedLists';
import type { Priority } from '../records/constants';
import type { Id } from '../records/ids';
import { foldText, type TextSpan } from '../text/search';
import { maskSpans } from '../text/spans';
import { countCodePoints, MAX_TITLE_LENGTH, sanitizeText, toHalfWidth } from '../text/text';

/** A list or a goal. */
type TagTarget = { id: Id; title: string };

export type TagTargets = { lists: readonly TagTarget[]; goals: readonly TagTarget[] };

export type Tag = TextSpan &
  (
    | { kind: 'priority'; priority: Priority }
    | { kind: 'goal'; id: Id }
    /** A null `id` asks for a new list. */
    | { kind: 'list'; id: Id | null; title: string }
  );

/** `completedText` is the whole text with the tag completed. */
export type TagSuggestion = TagTarget & { kind: 'list' | 'goal'; completedText: string };

const PRIORITY_TAGS: Record<string, Priority> = {
  p1: 'high',
  p2: 'medium',
  p3: 'low',
  '!high': 'high',
  '!medium': 'medium',
  '!med': 'medium',
  '!low': 'low',
};

const WORD = /[^\s,;]*[^\s,;.:!?]/g;
const TAG_START = /(?<!\S)[#@!p]\S/gi;

/** Excludes a number, such as "#412", and a color, such as "#ff6600". */
const NEW_LIST_NAME = /^(?![\da-f]{6}$)[a-z\u00C0-\uFFFF]/i;

function listTitleWords({ title }: TagTarget): string[] {
  return foldText(title).match(WORD) ?? [];
}

/** The target whose whole title starts `text`, and how much of `text` it covers. */
function matchTitle(text: string, targets: readonly TagTarget[]) {
  const prefix = text.slice(0, 2 * MAX_TITLE_LENGTH + 1);
  const wordEnds = Array.from(
    prefix.matchAll(/\S(?=[,;.:!?]*(?:\s|$))/g),
    ({ index }) => index + 1,
  );
  for (const length of wordEnds.reverse()) {
    const key = getNameKey(prefix.slice(0, length));
    const target = targets.find(({ title }) => getNameKey(title) === key);
    if (target) return { target, length };
  }
  return null;
}

function parseListTag(
  name: string,
  rest: string,
  start: number,
  lists: readonly TagTarget[],
): Tag | null {
  const match = matchTitle(rest, lists);
  if (match) {
    const { id, title } = match.target;
    return { kind: 'list', id, title, start, end: start + 1 + match.length };
  }
  if (!NEW_LIST_NAME.test(name) || countCodePoints(name) >= MAX_TITLE_LENGTH) return null;
  const title = sanitizeText(name.charAt(0).toUpperCase() + name.slice(1));
  return { kind: 'list', id: null, title, start, end: start + 1 + name.length };
}

/** A goal is named by its whole title, or by a word that only its title has. */
function parseGoalTag(
  name: string,
  rest: string,
  start: number,
  goals: readonly TagTarget[],
): Tag | null {
  const match = matchTitle(rest, goals);
  if (match) return { kind: 'goal', id: match.target.id, start, end: start + 1 + match.length };

  const [goal, otherGoal] = goals.filter((target) =>
    listTitleWords(target).includes(foldText(name)),
  );
  return goal && !otherGoal
    ? { kind: 'goal', id: goal.id, start, end: start + 1 + name.length }
    : null;
}

function parseTagAt(text: string, start: number, { lists, goals }: TagTargets): Tag | null {
  const [word = ''] = text.slice(start).match(WORD) ?? [];
  const rest = text.slice(start + 1);
  if (word.startsWith('#')) return parseListTag(word.slice(1), rest, start, lists);
  if (word.startsWith('@')) return parseGoalTag(word.slice(1), rest, start, goals);

  const end = start + word.length;
  const priority = PRIORITY_TAGS[word.toLowerCase()];
  const isLabel = word.startsWith('P') && start > 0 && /^\s+\w/.test(text.slice(end));
  return priority && !isLabel ? { kind: 'priority', priority, start, end } : null;
}

/** The first tag of each kind in `line`, outside `excludedSpans`. "Fix P1 bug" has none. */
export function parseTags(
  line: string,
  targets: TagTargets,
  excludedSpans: readonly TextSpan[],
): Tag[] {
  const text = maskSpans(toHalfWidth(line), excludedSpans, '|');
  const tags: Tag[] = [];
  for (const { index } of text.matchAll(TAG_START)) {
    const tag = index >= (tags.at(-1)?.end ?? 0) ? parseTagAt(text, index, targets) : null;
    if (tag && !tags.some(({ kind }) => kind === tag.kind)) tags.push(tag);
  }
  return tags;
}

/** The lists or goals that complete the tag being typed at the end of `text`. */
export function suggestTags(text: string, { lists, goals }: TagTargets): TagSuggestion[] {
  const match = /(?<!\S)[#@]\S*$/.exec(text);
  if (!match) return [];

  const kind = match[0].startsWith('#') ? 'list' : 'goal';
  const query = getNameKey(match[0].slice(1));
  const textWithSigil = text.slice(0, match.index + 1);
  return (kind === 'list' ? lists : goals)
    .filter((target) =>
      [getNameKey(target.title), ...listTitleWords(target)].some((word) => word.startsWith(query)),
    )
    .map(({ id, title }) => ({ id, title, kind, completedText: `${textWithSigil}${title} ` }));
}
