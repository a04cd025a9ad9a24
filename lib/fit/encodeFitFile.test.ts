import fc from 'fast-check';

import { generateWorkout } from '@/dev/generateWorkout';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';
import { assertFitMatchesWorkout } from '@/test/assertFitMatchesWorkout';
import { decodeFitFile } from '@/test/decodeFitFile';

import { computeCrc } from './crc';
import { encodeFitFile } from './encodeFitFile';

const STARTED_AT = Date.UTC(2027, 0, 5, 18);

/** Each segment holds constant values for `durationSec`, after a pause of `pauseSec`. */
function createWorkoutData(segments, { distanceStepM = 0.01, ...fields } = {}) {
  const samples = [];
  let [t, beltM] = [0, 0];
  for (const { durationSec, pauseSec = 0, speedMps = 3, inclinePct = null, hr = null } of segments) {
    t += pauseSec;
    for (let second = 0; second < durationSec; second += 1) {
      t += 1;
      beltM += speedMps ?? 0;
      const gap = speedMps === null;
      const distanceM = gap ? null : Math.floor(beltM / distanceStepM + 1e-6) * distanceStepM;
      samples.push({ t, speedMps, inclinePct, distanceM, kcal: gap ? null : Math.floor(beltM * 0.07), hr, gap });
    }
  }
  return deriveWorkoutData(
    generateWorkout({ seed: 1, startedAt: STARTED_AT, durationSec: 0, ...fields }).workout,
    samples,
  );
}

const roundTripSegments = (segments, fields) => decodeFitFile(encodeFitFile(createWorkoutData(segments, fields)));

test('computes the CRC-16/ARC check value', () => {
  expect(computeCrc(new TextEncoder().encode('123456789').buffer, 9)).toBe(0xbb3d);
});

test('round-trips generated workouts with pauses, gaps and missing fields', async () => {
  const createScaledArbitrary = (min, max, scale) =>
    fc.option(
      fc.integer({ min, max }).map((value) => value / scale),
      { freq: 3 },
    );
  const segment = fc.record({
    durationSec: fc.integer({ min: 1, max: 150 }),
    pauseSec: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 5000 })),
    speedMps: createScaledArbitrary(0, 7000, 1000),
    inclinePct: createScaledArbitrary(-60, 400, 10),
    hr: createScaledArbitrary(30, 254, 1),
  });
  const fields = fc.record({
    startedAt: fc.integer({ min: STARTED_AT, max: STARTED_AT + 999 }),
    distanceStepM: fc.constantFrom(0.01, 10, 100),
    lapDistanceM: fc.constantFrom(100, 1000, 1609.344),
    lapMarksSec: fc
      .uniqueArray(fc.integer({ min: 1, max: 900 }))
      .map((marks) => marks.sort((left, right) => left - right)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(segment, { maxLength: 8 }), fields, (segments, workoutFields) => {
      const data = createWorkoutData(segments, workoutFields);
      return assertFitMatchesWorkout(encodeFitFile(data), data);
    }),
    { seed: 20270105, numRuns: 150 },
  );
});

test.each([0, 1, 24 * 3600])('round-trips a workout of %i s', async (durationSec) => {
  const { workout, samples } = generateWorkout({ seed: 2, startedAt: STARTED_AT, durationSec });
  const data = deriveWorkoutData(workout, samples);
  await assertFitMatchesWorkout(encodeFitFile(data), data);
});

test('identifies a treadmill activity with its local time and no position field', async () => {
  const fit = await roundTripSegments([{ durationSec: 400, hr: 140, inclinePct: 1 }], {
    utcOffsetSec: -18_000,
    sport: 'walk',
    lapMarksSec: [100],
  });
  expect(fit.file_ids).toMatchObject([{ type: 'activity', manufacturer: 'development', product_name: 'Stillmile' }]);
  expect(fit.sessions).toMatchObject([
    { sport: 'walking', sub_sport: 'treadmill', num_laps: 3, avg_speed: 3, max_speed: 3 },
  ]);
  expect(fit.laps.map((lap) => lap.lap_trigger)).toEqual(['manual', 'distance', 'session_end']);
  expect(new Date(fit.activity.local_timestamp).toISOString()).toBe('2027-01-05T13:06:40.000Z');
  expect(JSON.stringify(fit)).not.toMatch(/position|_lat"|_long"/);
});

test('writes no distance, speed, climb or calories without a treadmill', async () => {
  const fit = await roundTripSegments([{ durationSec: 30, speedMps: null, hr: 120 }]);
  expect(JSON.stringify(fit)).not.toMatch(/distance|speed|ascent|altitude|grade|calories/);
});

test('writes no heart rate or zone time without a monitor', async () => {
  const fit = await roundTripSegments([{ durationSec: 30 }]);
  expect(JSON.stringify(fit)).not.toMatch(/heart_rate|time_in_hr_zone/);
});

test('splits zone 5 at the maximum heart rate', async () => {
  const fit = await roundTripSegments([80, 143, 190, 191].map((hr, index) => ({ durationSec: index + 1, hr })));
  expect(fit.time_in_zone).toMatchObject([
    { time_in_hr_zone: [1, 0, 0, 2, 0, 3, 4], hr_zone_high_boundary: [95, 114, 133, 152, 171, 190] },
  ]);
});

test('writes a constant pace for a counter with 100 m steps', async () => {
  const { records } = await roundTripSegments([{ durationSec: 200, speedMps: 2.5 }], { distanceStepM: 100 });
  records.forEach(({ distance }, index) => expect(distance).toBeCloseTo(2.5 * (index + 1)));
});

test('accumulates altitude across laps, pauses and gaps', async () => {
  const { records } = await roundTripSegments([
    { durationSec: 500, inclinePct: 10 },
    { durationSec: 5, speedMps: null },
    { durationSec: 100, pauseSec: 60, inclinePct: -3 },
  ]);
  expect([499, 504, 604].map((index) => records[index].altitude)).toEqual([150, 150, 141]);
});

test('writes no value for a speed or an altitude outside the range of its field', async () => {
  const { records, sessions } = await roundTripSegments([{ durationSec: 20, speedMps: 100, inclinePct: -30 }]);
  expect(records[15]).toMatchObject({ altitude: -480, distance: 1600 });
  expect([records[16].altitude, records[0].speed, sessions[0].max_speed]).toEqual([undefined, undefined, undefined]);
});

test('writes relative timestamps when the clock predates the FIT epoch', async () => {
  const { records } = await roundTripSegments([{ durationSec: 2 }], { startedAt: 0 });
  expect(new Date(records[1].timestamp).toISOString()).toBe('1989-12-31T00:00:02.000Z');
});

test('gives one workout the same bytes, and another workout another serial number', async () => {
  const segments = [{ durationSec: 10 }];
  expect(encodeFitFile(createWorkoutData(segments))).toEqual(encodeFitFile(createWorkoutData(segments)));
  const [first, second] = await Promise.all([1, 2].map((seed) => roundTripSegments(segments, { seed })));
  expect(first.file_ids[0].serial_number).not.toBe(second.file_ids[0].serial_number);
});
