import ICAL from 'ical.js';

import { ImportError } from '../ImportError';
import type { Task } from '../task';

export type Component = InstanceType<typeof ICAL.Component>;

/** The source text of one child of VCALENDAR. `name` is in lowercase. */
export type Block = { name: string; text: string };

const BOUNDARY = /^(BEGIN|END):(VEVENT|VTODO|VJOURNAL|VTIMEZONE)[ \t]*$/gim;

/** Trailing spaces belong to a text value, but ical.js rejects them after any other. */
const PADDED_LINE = /^((?!DESCRIPTION)[A-Z].*\S)[ \t]+$(?!\n[ \t])/gm;

const RULE_LINE = /^RRULE:.*/gim;

/**
 * Splits a calendar into its components. Parsing them one at a time keeps each step short, and
 * confines a syntax error to its component. `outline` is the text outside the components.
 */
export function* splitCalendar(text: string): Task<{ blocks: Block[]; outline: string }> {
  const blocks: Block[] = [];
  let outline = '';
  let start = 0;
  let end = 0;
  for (const match of text.matchAll(BOUNDARY)) {
    const [line, keyword = '', name = ''] = match;
    const previousEnd = end;
    end = match.index + line.length;
    if (keyword.toUpperCase() === 'BEGIN') {
      outline += text.slice(previousEnd, match.index);
      start = match.index;
      blocks.push({ name: name.toLowerCase(), text: line });
    } else {
      blocks.splice(-1, 1, { name: name.toLowerCase(), text: text.slice(start, end) });
    }
    yield end / text.length;
  }
  if (!/^END:VCALENDAR/im.test(text.slice(end))) {
    throw new ImportError('This calendar file stops before its end. Export or download it again.');
  }
  return { blocks, outline: outline + text.slice(end) };
}

/** ical.js also rejects a rule that has lowercase letters or spaces. */
function normalizeBlock(text: string): string {
  return text
    .replace(PADDED_LINE, '$1')
    .replace(RULE_LINE, (line) => line.toUpperCase().replaceAll(' ', ''));
}

/** Returns null if `block` is not valid iCalendar. */
export function parseBlock(block: Block): Component | null {
  try {
    return ICAL.Component.fromString(normalizeBlock(block.text));
  } catch {
    return null;
  }
}

/** A property in jCal form (RFC 7265). Unlike ical.js's value objects, reading it never throws. */
export type RawProperty = [
  name: string,
  parameters: Record<string, string | undefined>,
  type: string,
  ...values: unknown[],
];

export function listProperties(component: Component, name: string): RawProperty[] {
  const properties: RawProperty[] = component.toJSON()[1];
  return properties.filter((property) => property[0] === name);
}

/** The first value of the property `name`, or undefined if `component` lacks it. */
export function getText(component: Component, name: string): string | undefined {
  const value = listProperties(component, name)[0]?.[3];
  return value === undefined ? undefined : String(value);
}

/** Returns null if `text` is not an RFC 5545 duration. */
export function parseDurationSeconds(text: string): number | null {
  try {
    return ICAL.Duration.fromString(text).toSeconds();
  } catch {
    return null;
  }
}
