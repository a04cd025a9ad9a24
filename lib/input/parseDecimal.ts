import { z, type ZodType } from 'zod';

import { normalizeText } from './normalizeText';

/** `error` is text for the runner. */
export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: string };

function findSyntaxError(text: string): string | null {
  if (text === '') return 'Enter a number';
  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) {
    return `${text} could mean ${text.replace(',', '')} or ${Number(text.replace(',', '.'))}. Type the one you mean.`;
  }
  if (/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text)) return null;
  return /^\d[\d.,'\s]*$/.test(text)
    ? 'Use one decimal mark at most, and no spaces or thousands separators'
    : 'Enter the number in digits, with no letters or symbols';
}

/** Parses typed text and validates it with `schema`. A point is always a decimal mark, as it is on the app's screens. */
export function parseDecimal(text: string, schema: ZodType<number, number> = z.number()): ParseResult<number> {
  const normalizedText = normalizeText(text);
  const syntaxError = findSyntaxError(normalizedText);
  if (syntaxError !== null) return { value: null, error: syntaxError };
  const number = Number(normalizedText.replace(',', '.'));
  if (!Number.isFinite(number)) return { value: null, error: 'This number is too long' };
  const result = schema.safeParse(number);
  return result.success ? { value: result.data, error: null } : { value: null, error: result.error.issues[0].message };
}
