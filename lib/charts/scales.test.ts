import { buildLinePath, computeTimeTicks, createScale, removeOverlappingTicks } from './scales';

test.each([
  [1, 4, ['0:00', '0:01']],
  [1938, 4, ['0:00', '10:00', '20:00', '30:00']],
  [1938, 1, ['0:00', '32:18']],
  [36_000, 3, ['0:00', '4:00:00', '8:00:00']],
])('labels %i s with at most %i intervals', (endSec, maxIntervalCount, expected) => {
  expect(computeTimeTicks(endSec, maxIntervalCount).map(({ label }) => label)).toEqual(expected);
});

test('removes ticks whose labels would overlap', () => {
  const ticks = [10, 12, 25, 26, 60].map((value) => ({ value, label: String(value) }));
  const scaleValue = createScale({ min: 0, max: 100 }, 100, 0);
  expect(removeOverlappingTicks(ticks, scaleValue, 16).map(({ value }) => value)).toEqual([10, 26, 60]);
});

test('draws each segment as its own subpath', () => {
  const segments = [
    [
      { t: 0, value: 100 },
      { t: 1, value: 150 },
    ],
    [{ t: 10, value: 200 }],
  ];
  const scaleTime = createScale({ min: 0, max: 10 }, 0, 100);
  const scaleValue = createScale({ min: 100, max: 200 }, 50, 0);
  expect(buildLinePath(segments, scaleTime, scaleValue)).toBe('M0.0 50.0L10.0 25.0M100.0 0.0');
});
