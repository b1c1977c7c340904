import { isInRange, LAP_TIME_RANGE_MS } from './limits';
import type { FieldResult } from './numberField';
import { MAX_NUMBER_TEXT_LENGTH, normalizeNumberText, parseNumber } from './numberParser';
import { MINUTE_MS } from './time';

/** Minutes end at a colon or apostrophe, or at the first of two separators: the decimal pad has no colon. */
const MINUTES_AND_SECONDS = /^(\d+)(?:[:']|[.,](?=\d\d[.,]))([0-5]\d(?:[.,]\d*)?)$/;

export function formatLapTime(lapTimeMs: number): string {
  const minutes = Math.floor(lapTimeMs / MINUTE_MS);
  const seconds = ((lapTimeMs % MINUTE_MS) / 1000).toFixed(3);
  return minutes === 0 ? seconds : `${minutes}:${seconds.padStart(6, '0')}`;
}

/** Parses "47.912", "47,9", "1:02.345" or "1.02.345" to milliseconds. Empty `text` is null. */
export function parseLapTime(text: string): FieldResult<number | null> {
  const formatError = { error: 'Best lap must look like 47.912, 62.345 or 1:02.345.' };
  if (text.trim().length > MAX_NUMBER_TEXT_LENGTH) return formatError;

  const [, minutesText = '0', secondsText = text] = MINUTES_AND_SECONDS.exec(normalizeNumberText(text)) ?? [];
  const seconds = parseNumber(secondsText, 'decimal');
  if (seconds.kind === 'empty') return { value: null };
  if (seconds.kind !== 'number') return formatError;

  const lapTimeMs = Number(minutesText) * MINUTE_MS + Math.round(seconds.value * 1000);
  if (!isInRange(lapTimeMs, LAP_TIME_RANGE_MS))
    return { error: 'Best lap must be at least 10 seconds and under 10 minutes.' };
  return { value: lapTimeMs };
}
