import fc from 'fast-check';
import { z } from 'zod';

import { parseDecimal } from './parseDecimal';

test.each([
  '0.5',
  '0,5',
  ' 0.5 ',
  '.5',
  ',5',
  '0,500',
  '+0.5',
  '０．５',
  '０，５',
  '٠٫٥',
  '۰٫۵',
  '०.५',
  '\u200f0.5\u00a0',
])('parses %j as 0.5', (text) => expect(parseDecimal(text)).toEqual({ value: 0.5, error: null }));

test.each([
  ['5.', 5],
  ['1.250', 1.25],
  ['1,25', 1.25],
  ['−3', -3],
])('parses %j as %d', (text, expected) => expect(parseDecimal(text).value).toBe(expected));

test.each([
  ['1,000', '1,000 could mean 1000 or 1. Type the one you mean.'],
  ['１，６０９', '1,609 could mean 1609 or 1.609.'],
  ['  ', 'Enter a number'],
  ['1 000', 'thousands separators'],
  ['1,000.5', 'thousands separators'],
  ['1..5', 'one decimal mark'],
  ['9'.repeat(400), 'too long'],
  ...['.', '1e3', '0x10', 'Infinity', '1²', '½', '5 km'].map((text) => [text, 'in digits']),
])('rejects %j with a message that names the cause', (text, message) => {
  expect(parseDecimal(text)).toEqual({ value: null, error: expect.stringContaining(message) });
});

test('returns the first message of the schema', () => {
  expect(parseDecimal('1,5', z.number().min(2, 'Too low').int('Not whole')).error).toBe('Too low');
});

test('gives the same value for a decimal comma and a decimal point', () => {
  const property = fc.property(fc.nat(1_000_000), (hundredths) => {
    const text = (hundredths / 100).toFixed(2);
    expect(parseDecimal(text).value).toBe(hundredths / 100);
    expect(parseDecimal(text.replace('.', ',')).value).toBe(hundredths / 100);
  });
  fc.assert(property, { seed: 1 });
});
