import fc from 'fast-check';

import { downsampleSeries } from './downsampleSeries';

const createSamples = (values) => values.map((value, index) => ({ t: index + 1, value }));
const getValue = ({ value }) => value;
const listSegmentEnds = (segments) => segments.map((segment) => [segment[0].t, segment.at(-1).t]);

test('returns no segment without values', () => {
  expect(downsampleSeries([], getValue, 10)).toEqual([]);
  expect(downsampleSeries(createSamples([null, null]), getValue, 10)).toEqual([]);
});

test('splits at null values and at missing seconds', () => {
  const samples = [...createSamples([100, 101, null, 103]), { t: 60, value: 90 }];
  expect(downsampleSeries(samples, getValue, 10)).toEqual([samples.slice(0, 2), [samples[3]], [samples[4]]]);
});

test('keeps a one-second peak and the exact ends of a gap in 10 hours', () => {
  const values = new Array(36_000).fill(140).fill(null, 20_000, 20_300);
  values[12_344] = 199;
  const segments = downsampleSeries(createSamples(values), getValue, 300);
  expect(listSegmentEnds(segments)).toEqual([
    [1, 20_000],
    [20_301, 36_000],
  ]);
  expect(segments[0]).toContainEqual({ t: 12_345, value: 199 });
});

test('returns a bounded, ascending subset that holds both extremes', () => {
  const valuesArbitrary = fc.array(fc.option(fc.integer({ min: 30, max: 230 })), { maxLength: 1000, size: 'max' });
  fc.assert(
    fc.property(valuesArbitrary, fc.integer({ min: 1, max: 50 }), (values, bucketCount) => {
      const points = downsampleSeries(createSamples(values), getValue, bucketCount).flat();
      const presentValues = values.filter((value) => value !== null);
      expect(points.length).toBeLessThanOrEqual(4 * bucketCount + 4);
      expect(points.every(({ t, value }, index) => values[t - 1] === value && t > (points[index - 1]?.t ?? 0))).toBe(
        true,
      );
      expect(Math.max(...points.map(getValue))).toBe(Math.max(...presentValues));
      expect(Math.min(...points.map(getValue))).toBe(Math.min(...presentValues));
    }),
    { seed: 1 },
  );
});
