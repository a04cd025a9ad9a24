import { generateWorkout } from '@/dev/generateWorkout';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import type { Sample } from '@/lib/workout/types';

import { buildWorkoutChart } from './buildWorkoutChart';
import { readCursor, stepCursor } from './cursor';

/** `getOverrides` changes the sample of second `t`, or omits it with null. */
function createChart(durationSec, getOverrides: (t: number) => Partial<Sample> | null = () => ({})) {
  const { workout, samples } = generateWorkout({ seed: 1, startedAt: 0, durationSec });
  const editedSamples = samples.flatMap((sample) => {
    const overrides = getOverrides(sample.t);
    return overrides ? { ...sample, speedMps: 3, distanceM: 3 * sample.t, inclinePct: 1, hr: 140, ...overrides } : [];
  });
  return buildWorkoutChart(deriveWorkoutData(workout, editedSamples), 'km');
}

const findSeries = (chart, name) => chart.series.find((series) => series.name === name);

test.each([
  [{}, ['Heart rate', 'Pace', 'Incline']],
  [{ speedMps: null, distanceM: null, inclinePct: null }, ['Heart rate']],
  [{ hr: null, inclinePct: null }, ['Pace']],
  [{ hr: null, speedMps: 0, distanceM: 0, inclinePct: null }, []],
])('includes only the recorded series for %j', (overrides, expectedNames) => {
  expect(createChart(60, () => overrides).series.map(({ name }) => name)).toEqual(expectedNames);
});

test('describes each series with its one-second peak', () => {
  const chart = createChart(36_000, (t) => (t === 12_345 ? { hr: 181, speedMps: 5, inclinePct: -2 } : {}));
  expect(chart.series.map(({ description }) => description)).toEqual([
    'from 140 to 181 beats per minute, average 140',
    'fastest 3 minutes 20 seconds per kilometre, average 5 minutes 33 seconds per kilometre',
    'from -2.0 to 1.0 percent',
  ]);
  expect(chart.series.map(({ segments }) => segments[0].find(({ t }) => t === 12_345)?.value)).toEqual([181, 5, -2]);
});

test('excludes acceleration from 0 and a stopped belt from the pace range', () => {
  const chart = createChart(300, (t) => ({ speedMps: t > 200 ? 0 : Math.min(t * 0.15, t > 100 ? 3.5 : 3) }));
  const { range, ticks } = findSeries(chart, 'Pace');
  expect(range).toEqual({ min: 2.9, max: 3.55 });
  expect(ticks.map(({ label }) => label)).toEqual(['4:46', '5:33', '5:08']);
});

test('includes a 20-second walk in the pace range of a 1-hour run', () => {
  const chart = createChart(3600, (t) => (t > 1000 && t <= 1020 ? { speedMps: 1.25 } : {}));
  expect(findSeries(chart, 'Pace').range.min).toBeCloseTo(0.9);
});

test('reads the values of a second that downsampling omits', () => {
  const chart = createChart(36_000, (t) => ({ hr: 100 + (t % 50) }));
  expect(chart.series[0].segments[0].map(({ t }) => t)).not.toContain(12_345);
  expect(readCursor(chart, 12_345.3, 'km')).toMatchObject({ values: [145, 3, 1], positionText: '3:25:45 · 37.03 km' });
});

test('collapses a 4-hour pause to a break between two segments', () => {
  const chart = createChart(14_500, (t) => (t > 40 && t <= 14_440 ? null : { hr: t > 40 ? 90 : 150 }));
  expect(chart.pauseTimesSec).toEqual([40]);
  expect(chart.series[0].segments.map((segment) => segment.at(-1).t)).toEqual([40, 100]);
  expect([40, 41].map((timerSec) => readCursor(chart, timerSec, 'km').values[0])).toEqual([150, 90]);
});

test('omits pace when the distance of a heart-rate-only workout was entered', () => {
  const correction = { keptRange: null, distanceM: 300, recordedSport: 'run' } as const;
  const { workout, samples } = generateWorkout({ seed: 1, startedAt: 0, durationSec: 90, correction });
  const hrSamples = samples.map((sample) => ({ ...sample, speedMps: null, distanceM: null, inclinePct: null }));
  const { series } = buildWorkoutChart(deriveWorkoutData(workout, hrSamples), 'km');
  expect(series.map(({ name }) => name)).toEqual(['Heart rate']);
});

test('counts time from the first point and clamps the cursor to the axis', () => {
  const chart = createChart(900, (t) => (t > 300 ? { distanceM: null } : null));
  expect([0, 60, 5000].map((t) => readCursor(chart, t, 'km').positionText)).toEqual(['0:01', '1:00', '10:00']);
});

test.each([
  [null, 1, 60],
  [null, -1, 1790],
  [60, 1, 120],
  [75, -1, 60],
  [120, -1, 60],
] as const)('steps the cursor from %s in direction %i to %i', (cursorSec, direction, expectedSec) => {
  expect(stepCursor(createChart(1790), cursorSec, direction)).toBe(expectedSec);
});
