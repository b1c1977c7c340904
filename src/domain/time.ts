import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { joinUnit } from './numberFormat';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** An instant in ISO 8601 format, in UTC. */
export type IsoTime = string;

export function toIsoTime(timeMs: number): IsoTime {
  return new Date(timeMs).toISOString();
}

/** Splits the time from `startMs` to `endMs` into whole hours and minutes. A negative duration is 0. */
export function splitDuration(startMs: number, endMs: number): { hours: number; minutes: number } {
  const totalMinutes = Math.max(0, differenceInMinutes(endMs, startMs));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Formats the time from `startMs` to `endMs` as "18 min", "3 h 5 min", "14 h" or "2 days". */
export function formatDuration(startMs: number, endMs: number): string {
  const { hours, minutes } = splitDuration(startMs, endMs);
  if (hours >= 48) return joinUnit(Math.floor(hours / 24), 'days');
  if (hours === 0) return joinUnit(minutes, 'min');
  if (hours >= 10 || minutes === 0) return joinUnit(hours, 'h');
  return `${joinUnit(hours, 'h')} ${joinUnit(minutes, 'min')}`;
}

export function formatDataAge(fetchedAt: IsoTime, nowMs: number): string {
  const fetchedAtMs = Date.parse(fetchedAt);
  return nowMs - fetchedAtMs < MINUTE_MS ? 'just now' : `${formatDuration(fetchedAtMs, nowMs)} old`;
}

export function formatClockTime(time: IsoTime | number): string {
  return format(time, 'HH:mm');
}

/** Formats the local day of `time` as "Today", "Yesterday", "Sun 27 Sep" or "Sun 28 Sep 2025". */
export function formatDay(time: IsoTime | number, nowMs: number): string {
  const daysAgo = differenceInCalendarDays(nowMs, time);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(time, isSameYear(time, nowMs) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatDayAndTime(time: IsoTime, nowMs: number): string {
  return `${formatDay(time, nowMs)}, ${formatClockTime(time)}`;
}

/** Formats `time` for use inside a sentence: "at 08:40" today, otherwise "on 27 Sep". */
export function formatTimePhrase(time: IsoTime, nowMs: number): string {
  if (differenceInCalendarDays(nowMs, time) === 0) return `at ${formatClockTime(time)}`;
  return `on ${format(time, isSameYear(time, nowMs) ? 'd MMM' : 'd MMM yyyy')}`;
}

export function formatDateAndTime(time: IsoTime): string {
  return format(time, 'd MMM yyyy, HH:mm');
}
