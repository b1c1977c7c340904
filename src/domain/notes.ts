import { MAX_NOTES_LENGTH } from './limits';
import type { FieldResult } from './numberField';
import { formatGrouped } from './numberFormat';

/** Refuses text over the limit instead of truncating it, so that nothing pasted is lost unnoticed. */
export function parseNotes(text: string): FieldResult<string> {
  if (text.length <= MAX_NOTES_LENGTH) return { value: text };
  return {
    error: `This can have up to ${formatGrouped(MAX_NOTES_LENGTH)} characters. Remove ${formatGrouped(text.length - MAX_NOTES_LENGTH)}.`,
  };
}
