import { z, type ZodType } from 'zod';

/** `error` is text for the runner. */
export type ParseResult<Value> = { value: Value; error: null } | { value: null; error: string };

/** Digit zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width forms. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((codePoint) => character.charCodeAt(0) - codePoint);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}

function normalizeText(text: string): string {
  return (
    text
      // Zero-width and text-direction marks, which come with pasted text.
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\u066b\u3002\uff0e]/g, '.')
      .replace(/[\u060c\uff0c]/g, ',')
      .replace(/[\u2212\uff0d]/g, '-')
      .replace(/\D/g, convertToAsciiDigit)
      .trim()
  );
}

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
