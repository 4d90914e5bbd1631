import { findIana } from 'windows-iana';

import { MS_PER_DAY, MS_PER_MINUTE } from '../../dates/units';
import { listOccurrenceDates } from '../../recurrence/expand';
import { formatRule } from '../../recurrence/rule';
import { memoize } from '../memoize';
import {
  findNamedZone,
  getDeviceZone,
  getEpochDay,
  getWallDate,
  toEpochMs,
  type TimeZone,
} from '../timeZones';
import { getText, type Component } from './components';
import { readRule } from './readEvent';
import { readTimes, type Zones } from './times';

type Transition = { epochMs: number; offsetBefore: number; offsetAfter: number };

const LAST_TRANSITION_DATE = '2100-12-31';

const OFFSET_PATTERN = /^([+-])(\d\d):(\d\d)/;

function readOffset(observance: Component, name: string): number | null {
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(getText(observance, name) ?? '') ?? [];
  if (!sign) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MS_PER_MINUTE;
}

/** The onsets of a STANDARD or DAYLIGHT component, or null if it is not valid. */
function listTransitions(observance: Component): Transition[] | null {
  const offsetAfter = readOffset(observance, 'tzoffsetto');
  if (offsetAfter === null) return null;
  const offsetBefore = readOffset(observance, 'tzoffsetfrom') ?? offsetAfter;

  const zones = { device: () => offsetBefore, findZone: () => null };
  const [start] = readTimes(observance, 'dtstart', zones, new Set());
  if (!start) return null;
  const rule = readRule(observance, start, new Set());
  // Any other frequency could give millions of transitions.
  if (rule && rule.frequency !== 'YEARLY') return null;

  const startDate = getWallDate(start.wallTime);
  const range = { start: startDate, end: LAST_TRANSITION_DATE };
  const dates = rule ? listOccurrenceDates(formatRule(rule), startDate, range) : [startDate];
  const timeOfDay = start.wallTime - Date.parse(startDate);
  return [
    ...dates.map((date) => ({ ...start, wallTime: Date.parse(date) + timeOfDay })),
    ...readTimes(observance, 'rdate', zones, new Set()),
  ].map(({ wallTime, zone }) => ({
    epochMs: toEpochMs(wallTime, zone),
    offsetBefore,
    offsetAfter,
  }));
}

/** ical.js takes UTC before a zone's first transition, and reads one value of each RDATE only. */
function createDefinedZone(definition: Component): TimeZone | null {
  const observances = definition.getAllSubcomponents().map(listTransitions);
  if (!observances.every((observance) => observance !== null)) return null;

  const transitions = observances.flat().sort((left, right) => left.epochMs - right.epochMs);
  const [first] = transitions;
  if (!first) return null;

  const getOffset: TimeZone = (epochMs) =>
    transitions.findLast((transition) => transition.epochMs <= epochMs)?.offsetAfter ??
    first.offsetBefore;
  const getDayOffset = memoize((epochDay: number) => getOffset(epochDay * MS_PER_DAY));
  return (epochMs) => {
    const offset = getDayOffset(getEpochDay(epochMs));
    return offset === getDayOffset(getEpochDay(epochMs) + 1) ? offset : getOffset(epochMs);
  };
}

function findWindowsZone(name: string): TimeZone | null {
  // The territory 001 selects the principal zone of the name.
  const [ianaName] = findIana(name, '001');
  return ianaName ? findNamedZone(ianaName) : null;
}

/** The platform's rules win for an IANA name, because files often define only the current ones. */
export function createZones(definitions: readonly Component[], deviceZoneName: string): Zones {
  const findZone = memoize((tzid: string) => {
    const definition = definitions.find((candidate) => getText(candidate, 'tzid') === tzid);
    return (
      (tzid.includes('/') ? findNamedZone(tzid) : null) ??
      (definition ? createDefinedZone(definition) : null) ??
      findWindowsZone(tzid) ??
      findNamedZone(tzid)
    );
  });
  return { device: getDeviceZone(deviceZoneName), findZone };
}
