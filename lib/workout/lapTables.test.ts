import { generateWorkout } from '@/dev/generateWorkout';

import { deriveWorkoutData } from './deriveWorkoutData';
import { computeLapTables, selectInitialLapKind } from './lapTables';

/** A run at 4 m/s, of 1000 s by default. */
function createWorkoutData(options) {
  const { workout, samples } = generateWorkout({ seed: 1, startedAt: 0, durationSec: 1000, ...options });
  return deriveWorkoutData(
    workout,
    samples.map((sample) => ({ ...sample, speedMps: 4, distanceM: 4 * sample.t })),
  );
}

test('ignores lap marks in splits and automatic laps in intervals', () => {
  const tables = computeLapTables(createWorkoutData({ lapMarksSec: [100, 500] }), 'mi');
  expect(tables.map(({ kind, laps }) => [kind, laps.map(({ durationSec }) => durationSec)])).toEqual([
    ['lap', [100, 150, 250, 250, 250]],
    ['split', [402, 403, 195]],
    ['interval', [100, 400, 500]],
  ]);
});

test.each([
  [{}, 'km', ['lap']],
  [{}, 'mi', ['lap', 'split']],
  [{ lapDistanceM: 1609.344 }, 'mi', ['lap']],
  [{ lapDistanceM: 400 }, 'km', ['lap', 'split']],
  [{ lapDistanceM: 10_000, lapMarksSec: [100] }, 'km', ['lap', 'split']],
  [{ durationSec: 200, lapMarksSec: [100] }, 'km', ['lap']],
  [{ durationSec: 0 }, 'km', ['lap']],
] as const)('omits duplicate and single-row tables for %j in %s', (options, units, expectedKinds) => {
  expect(computeLapTables(createWorkoutData(options), units).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test.each([
  ['mi', 1000, [], 'split'],
  ['mi', 1000, [100], 'lap'],
  ['mi', 400, [], 'lap'],
  ['km', 1000, [], 'lap'],
])('in %s, with laps of %i m and marks %j, opens the %s table', (units, lapDistanceM, lapMarksSec, expectedKind) => {
  expect(selectInitialLapKind({ lapDistanceM, lapMarksSec }, units)).toBe(expectedKind);
});
