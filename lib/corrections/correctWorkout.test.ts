import fc from 'fast-check';

import { generateWorkout } from '@/dev/generateWorkout';
import { getBestEfforts } from '@/lib/db/bestEfforts';
import { getLaps } from '@/lib/db/laps';
import { getSamples } from '@/lib/db/samples';
import { getWorkoutData, insertCompletedWorkout } from '@/lib/db/workoutData';
import { deleteWorkout, getWorkout, renameWorkout } from '@/lib/db/workouts';
import { buildHealthSession } from '@/lib/export/health/buildHealthSession';
import { encodeFitFile } from '@/lib/fit/encodeFitFile';
import { formatDuration } from '@/lib/format/quantities';
import { startWorkout } from '@/lib/runtime/startWorkout';
import { assertFitMatchesWorkout } from '@/test/assertFitMatchesWorkout';
import { WorkoutDriver } from '@/test/WorkoutDriver';

import { evaluateCorrectionForm } from './correctionForm';
import { correctWorkout } from './correctWorkout';

const WALK = { sport: 'walk', keptRange: null, distanceM: null };

const sumField = (items, field) => items.reduce((sum, item) => sum + item[field], 0);

const segmentArbitrary = fc.record({
  kind: fc.constantFrom('moving', 'moving', 'stopped', 'dropped', 'paused', 'idle'),
  durationSec: fc.integer({ min: 1, max: 120 }),
  speedMps: fc.integer({ min: 1, max: 5 }),
  inclinePct: fc.integer({ min: -2, max: 10 }),
});

function createRecording(segments, counterStepM) {
  const samples = [];
  const lapMarksSec = [];
  const idleRanges = [];
  let [t, totalM] = [0, 0];
  for (const { kind, durationSec, inclinePct, ...segment } of segments) {
    const speedMps = kind === 'stopped' || kind === 'idle' ? 0 : segment.speedMps;
    const gap = kind === 'dropped' || kind === 'idle';
    for (let second = 0; second < durationSec; second += 1) {
      t += 1;
      if (kind === 'paused') continue;
      totalM += speedMps;
      const reading = gap
        ? { speedMps: null, inclinePct: null, distanceM: null, kcal: null }
        : { speedMps, inclinePct, distanceM: totalM - (totalM % counterStepM), kcal: Math.floor(totalM / 15) };
      samples.push({ t, ...reading, hr: 120 + (t % 50), gap });
    }
    if (kind === 'moving') lapMarksSec.push(t);
    if (kind === 'idle') idleRanges.push({ startSec: t - durationSec, endSec: t });
  }
  const fields = { seed: 1, startedAt: Date.UTC(2027, 0, 5, 18), durationSec: 0, lapDistanceM: 200, lapMarksSec };
  return { workout: { ...generateWorkout(fields).workout, idleRanges }, samples };
}

test('any correction keeps the preview, laps, FIT and health data equal, and restores exactly', async () => {
  const { runtime } = (await WorkoutDriver.createDriver([])).phone;
  const { database } = runtime;
  const scenarioArbitrary = fc.record({
    segments: fc
      .array(segmentArbitrary, { maxLength: 7 })
      .filter((all) => all.some(({ kind }) => kind !== 'paused' && kind !== 'idle')),
    counterStepM: fc.constantFrom(1, 10, 161),
    startTrimPct: fc.nat(99),
    endTrimPct: fc.nat(99),
    speedKmh: fc.option(fc.integer({ min: 1, max: 29 }), { freq: 3 }),
    sport: fc.constantFrom('run', 'walk'),
  });
  const property = fc.asyncProperty(scenarioArbitrary, async ({ speedKmh, sport, ...scenario }) => {
    const { workout, samples } = createRecording(scenario.segments, scenario.counterStepM);
    await deleteWorkout(database, workout.id);
    const original = await insertCompletedWorkout(database, workout, samples);
    const originalBytes = encodeFitFile(await getWorkoutData(database, workout.id));
    const startTrimSec = Math.floor((samples.length * scenario.startTrimPct) / 100);
    const endTrimSec = Math.floor(((samples.length - startTrimSec) * scenario.endTrimPct) / 100);
    const durationSec = samples.length - startTrimSec - endTrimSec;
    const distanceM = speedKmh && 10 * Math.max(1, Math.floor((durationSec * speedKmh) / 36));
    const input = {
      sport,
      countsIdleTime: workout.idleRanges.length > 0,
      startTrimText: formatDuration(startTrimSec).value,
      endTrimText: formatDuration(endTrimSec).value,
      distanceText: distanceM && String(distanceM / 1000),
    };
    const { values, preview } = evaluateCorrectionForm(original, samples, input, 'km').result;

    await correctWorkout(runtime, workout.id, values);
    expect(await getWorkout(database, workout.id)).toEqual(preview);
    expect(preview).toMatchObject({ sport, durationSec, ...(distanceM && { distanceM }) });
    const laps = await getLaps(database, workout.id);
    expect(sumField(laps, 'durationSec')).toBe(durationSec);
    expect(sumField(laps, 'distanceM')).toBeCloseTo(preview.distanceM);
    const data = await getWorkoutData(database, workout.id);
    await assertFitMatchesWorkout(encodeFitFile(data), data);
    const { startSec, intervals } = buildHealthSession(data);
    expect(startSec).toBe(samples[startTrimSec].t - 1);
    expect(sumField(intervals, 'distanceM')).toBeCloseTo(preview.distanceM);
    expect(sumField(intervals, 'kcal')).toBe(preview.kcal ?? 0);
    expect(intervals.filter((interval) => interval.distanceM < 0 || interval.kcal < 0)).toEqual([]);

    await correctWorkout(runtime, workout.id, null);
    expect(await getWorkout(database, workout.id)).toEqual(original);
    expect(await getSamples(database, workout.id)).toEqual(samples);
    expect(Buffer.compare(encodeFitFile(await getWorkoutData(database, workout.id)), originalBytes)).toBe(0);
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

describe('on a phone', () => {
  let driver;
  beforeEach(async () => {
    driver = await WorkoutDriver.createDriver();
  });

  async function recordWorkout(durationSec = 3) {
    await driver.phone.runtime.startLog.saveState({ counts: {} });
    startWorkout(driver.phone.runtime);
    await driver.runSeconds(durationSec);
    return (await driver.finishWorkout()).workout;
  }

  test('a default title follows the sport, and a typed one stays', async () => {
    const { runtime, database } = driver.phone;
    const { id, title } = await recordWorkout();
    await correctWorkout(runtime, id, WALK);
    expect((await getWorkout(database, id)).title).toBe(title.replace('run', 'walk'));
    await Promise.all([correctWorkout(runtime, id, null), renameWorkout(runtime.database, id, 'Hill run')]);
    await correctWorkout(runtime, id, WALK);
    expect((await getWorkout(database, id)).title).toBe('Hill run');
  });

  test('best efforts follow the correction and its removal', async () => {
    const { runtime, database } = driver.phone;
    const getBestKilometerSec = async () => (await getBestEfforts(database)).entries[0].effort?.durationSec;
    const { id } = await recordWorkout(400);
    const recordedSec = await getBestKilometerSec();
    await correctWorkout(runtime, id, { sport: 'run', keptRange: null, distanceM: 1000 });
    expect(await getBestKilometerSec()).toBeCloseTo(400);
    await correctWorkout(runtime, id, { sport: 'run', keptRange: { startSec: 100, endSec: 400 }, distanceM: null });
    expect(await getBestKilometerSec()).toBeUndefined();
    await correctWorkout(runtime, id, null);
    expect(await getBestKilometerSec()).toBeCloseTo(recordedSec);
  });

  test('a failed write changes nothing', async () => {
    const { runtime, database } = driver.phone;
    const workout = await recordWorkout();
    await database.execAsync("CREATE TRIGGER failure BEFORE INSERT ON laps BEGIN SELECT RAISE(FAIL, 'disk full'); END");
    await expect(correctWorkout(runtime, workout.id, WALK)).rejects.toThrow('disk full');
    expect(await getWorkout(database, workout.id)).toEqual(workout);
    expect(await getLaps(database, workout.id)).toHaveLength(1);
  });

  test('the next workout takes the sport of the newest one on its treadmill', async () => {
    const { phone } = driver;
    const first = await recordWorkout();
    await correctWorkout(phone.runtime, first.id, WALK);
    expect(await recordWorkout()).toMatchObject({ sport: 'walk', title: expect.stringMatching(/walk$/) });

    await correctWorkout(phone.runtime, first.id, null);
    await phone.launchApp();
    expect((await recordWorkout()).sport).toBe('walk');

    await driver.connectDevice('treadmill', 'otherTreadmill');
    expect((await recordWorkout()).sport).toBe('run');
  });

  test('restoring the newest workout also restores the next sport', async () => {
    const { id } = await recordWorkout();
    await correctWorkout(driver.phone.runtime, id, WALK);
    await correctWorkout(driver.phone.runtime, id, null);
    expect((await recordWorkout()).sport).toBe('run');
  });
});
