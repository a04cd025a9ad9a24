/** Digit zero in Arabic-Indic, Persian, Devanagari, Bengali and full-width forms. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0xff10];

function convertToAsciiDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((codePoint) => character.charCodeAt(0) - codePoint);
  return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? character);
}

/** Converts the digits and marks of any keypad to ASCII. */
export function normalizeText(text: string): string {
  return (
    text
      // Zero-width and text-direction marks, which come with pasted text.
      .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .replace(/[\u066b\u3002\uff0e]/g, '.')
      .replace(/[\u060c\uff0c]/g, ',')
      .replace(/[\u2212\uff0d]/g, '-')
      .replace(/\uff1a/g, ':')
      .replace(/\D/g, convertToAsciiDigit)
      .trim()
  );
}
