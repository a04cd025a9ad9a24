/** Loads the module as on a phone whose language is `locale`. */
function loadWithLocale(locale) {
  const { DateTimeFormat } = Intl;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locales, options) => new DateTimeFormat(locales ?? locale, options));
  let dates;
  jest.isolateModules(() => (dates = jest.requireActual('./dates')));
  spy.mockRestore();
  return dates;
}

const NEW_YEAR_MS = Date.UTC(2027, 0, 1);

test.each([
  ['en-GB', 13.75, /^Friday,? 1 Jan 2027 · 13:45$/],
  ['en-US', -5, /^Thursday, Dec 31, 2026 · 7:00\sPM$/],
  ['de-DE', -1, /^Donnerstag, 31\. Dez\. 2026 · 23:00$/],
])('formats a start in %s at UTC offset %s h', (locale, offsetHours, expected) => {
  const start = { startedAt: NEW_YEAR_MS, utcOffsetSec: offsetHours * 3600 };
  expect(loadWithLocale(locale).formatStartTime(start, 'withYear')).toMatch(expected);
});

test('formats a month in the locale', () => {
  expect(loadWithLocale('fr-FR').formatMonth('2026-12')).toBe('décembre 2026');
});
