import { toMinuteOfDay } from '../../dates/localTime';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../dates/units';
import type { EventReminders } from '../../events/eventFields';
import { ALL_DAY_START } from '../../events/timing';
import { MAX_REMINDER_MINUTES } from '../../records/constants';
import type { Adaptations } from '../fitText';
import type { WallTime } from '../timeZones';
import { getText, listProperties, parseDurationSeconds, type Component } from './components';
import { parseTime, toZone, type Zones } from './times';

/** An all-day reminder counts back from `ALL_DAY_START`, whereas a VALARM counts from midnight. */
export const ALL_DAY_ANCHOR_MINUTES = toMinuteOfDay(ALL_DAY_START);

type Interval = { start: WallTime; end: WallTime; isAllDay: boolean };

function getAlarmTime(alarm: Component, interval: Interval | null, zones: Zones): WallTime | null {
  const [trigger] = listProperties(alarm, 'trigger');
  // Apple writes ACTION:NONE to switch off an account's default alarm.
  if (!trigger || getText(alarm, 'action') === 'NONE') return null;

  const [, { related }, , value] = trigger;
  const time = parseTime(value, zones.device);
  if (time) return toZone(time, zones.device);

  const seconds = parseDurationSeconds(String(value));
  if (seconds === null || !interval) return null;
  return (related === 'END' ? interval.end : interval.start) + seconds * MS_PER_SECOND;
}

/** The local times of the alarms of `component`. Without `interval`, only absolute ones. */
export function listAlarmTimes(
  component: Component,
  interval: Interval | null,
  zones: Zones,
): WallTime[] {
  return component
    .getAllSubcomponents('valarm')
    .flatMap((alarm) => getAlarmTime(alarm, interval, zones) ?? []);
}

function clampReminder(minutes: number, adaptations: Adaptations): number {
  if (minutes < 0) adaptations.add('Its reminder came after the start, so it is now at the start.');
  if (minutes > MAX_REMINDER_MINUTES) adaptations.add('Its reminder is now four weeks before.');
  return Math.min(Math.max(minutes, 0), MAX_REMINDER_MINUTES);
}

/** Picks one reminder from `leadMinutes`: the latest that does not come after the start. */
export function chooseReminder(
  leadMinutes: readonly number[],
  adaptations: Adaptations,
): number | null {
  const candidates = [...new Set(leadMinutes)].sort((left, right) => left - right);
  const chosen = candidates.find((minutes) => minutes >= 0) ?? candidates.at(-1);
  if (chosen === undefined) return null;

  if (candidates.length > 1) adaptations.add('It had several reminders; the nearest is kept.');
  return clampReminder(chosen, adaptations);
}

/** The two latest alarms that do not come after the start, in the order of the file. */
export function readReminders(
  component: Component,
  interval: Interval,
  zones: Zones,
  adaptations: Adaptations,
): EventReminders {
  const anchor = interval.start + (interval.isAllDay ? ALL_DAY_ANCHOR_MINUTES * MS_PER_MINUTE : 0);
  const leadMinutes = listAlarmTimes(component, interval, zones).map((alarmTime) =>
    Math.round((anchor - alarmTime) / MS_PER_MINUTE),
  );

  const candidates = [...new Set(leadMinutes)].filter((minutes) => minutes >= 0);
  const nearest = [...candidates].sort((left, right) => left - right).slice(0, 2);
  const [first, second] = candidates.filter((minutes) => nearest.includes(minutes));
  if (first === undefined || second === undefined) {
    return { remind_min: chooseReminder(leadMinutes, adaptations), second_remind_min: null };
  }
  if (new Set(leadMinutes).size > nearest.length) {
    adaptations.add('It had several reminders; the nearest two are kept.');
  }
  return {
    remind_min: clampReminder(first, adaptations),
    second_remind_min: clampReminder(second, adaptations),
  };
}
