import { parseDuration } from './parseDuration';

test.each([
  ['2:30', 150],
  ['1:02:30', 3750],
  [' 02 : 30 ', 150],
  ['5', 300],
  ['5:', 300],
  [':45', 45],
  ['90:00', 5400],
  ['２：３０', 150],
  ['٢:٣٠', 150],
])('parses %j as %d seconds', (text, durationSec) => {
  expect(parseDuration(text)).toEqual({ value: durationSec, error: null });
});

test.each([
  ['2.30', /with a colon/],
  ['2,5', /with a colon/],
  ['-1:00', /with a colon/],
  ['30s', /with a colon/],
  ['1:2:3:4', /with a colon/],
  [':', /with a colon/],
  ['2:60', /00 to 59/],
  ['1:60:00', /00 to 59/],
])('refuses %j', (text, errorPattern) => {
  expect(parseDuration(text)).toEqual({ value: null, error: expect.stringMatching(errorPattern) });
});
