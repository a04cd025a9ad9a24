import { normalizeText } from './normalizeText';
import type { ParseResult } from './parseDecimal';

/** Returns the seconds of `h:mm:ss`, `m:ss`, `:ss`, or of a whole number of minutes. */
export function parseDuration(text: string): ParseResult<number> {
  const normalizedText = normalizeText(text).replace(/\s*:\s*/g, ':');
  // `2.30` is refused, because it could mean 2:30 or 2:18.
  if (!/^(\d+:?|\d*:\d+|\d+:\d+:\d+)$/.test(normalizedText)) {
    return { value: null, error: 'Enter whole minutes, or a time with a colon, like 2:30 or 1:02:30' };
  }
  const [leadingField, ...trailingFields] = normalizedText.split(':').map(Number);
  if (trailingFields.length === 0) return { value: leadingField * 60, error: null };
  if (trailingFields.some((field) => field > 59)) return { value: null, error: 'After a colon, enter 00 to 59' };
  return { value: trailingFields.reduce((total, field) => total * 60 + field, leadingField), error: null };
}
