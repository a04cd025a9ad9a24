import fc from 'fast-check';

import { generateWorkout } from '@/dev/generateWorkout';
import { SeededRandom } from '@/dev/SeededRandom';

import { computeBestEfforts, EFFORT_DISTANCES } from './bestEfforts';
import { deriveWorkoutData } from './deriveWorkoutData';
import { createRecordingState, Recording } from './Recording';
import { Sensors } from './Sensors';

const PARAMETERS = { seed: 1, numRuns: 150 };
/** A counter step is seen up to one packet late, in which the belt covers at most this. */
const PACKET_DISTANCE_M = 5.5;
const COUNTER_ARBITRARY = fc.record({
  stepM: fc.constantFrom(1, 10, 100, 160.9344),
  rounding: fc.constantFrom('floor', 'round', 'ceil'),
  baselineM: fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 9000 })),
});

/** Records a belt with random changes of speed. `ranges` holds its true distance by second between pauses. */
function recordBelt(seed, { stepM, rounding, baselineM }, faults = []) {
  const random = new SeededRandom(seed);
  const sensors = new Sensors();
  const { workout } = generateWorkout({ seed, startedAt: 0, durationSec: 0 });
  const recording = new Recording(workout, createRecordingState(), [], sensors, 0);
  const belt = { speedMps: random.drawInteger(0, 50) / 10, distanceM: baselineM, elapsedSec: 100 };
  const readCounter = () => Math.round(Math[rounding](belt.distanceM / stepM) * stepM);
  const faultEndsSec = { drop: 0, pause: 0, stalled: 0, spike: 0 };
  const ranges = [[baselineM]];
  let targetSpeedMps = random.drawInteger(20, 55) / 10;
  let counterM = readCounter();
  sensors.treadmill.applyRecord({ ...belt, distanceM: counterM }, 0);

  for (let t = 1, durationSec = random.drawInteger(250, 2200); t <= durationSec; t += 1) {
    for (const fault of faults) {
      if (random.drawBoolean(1 / 400)) faultEndsSec[fault] = t + random.drawInteger(1, fault === 'spike' ? 3 : 100);
    }
    const isActive = (fault) => t < faultEndsSec[fault];
    // No packet reveals a slowdown within a drop when a spike beside it supplies the missing distance.
    const canChangeSpeed = t > faultEndsSec.drop || !faults.includes('spike');
    if (canChangeSpeed && random.drawBoolean(1 / 60)) targetSpeedMps = random.drawInteger(5, 55) / 10;
    belt.speedMps += Math.max(-0.2, Math.min(0.2, targetSpeedMps - belt.speedMps));
    belt.distanceM += belt.speedMps;
    belt.elapsedSec += 1;
    if (!isActive('stalled')) counterM = readCounter();

    if (isActive('pause')) {
      recording.pauseTimer();
      ranges.push([]);
    } else {
      recording.resumeTimer((t - 1) * 1000);
    }
    ranges.at(-1).push(belt.distanceM);
    const distanceM = counterM + (isActive('spike') ? random.drawInteger(20, 400) : 0);
    if (isActive('drop')) sensors.treadmill.handleDisconnection();
    else recording.applyTreadmillRecord({ ...belt, distanceM }, t * 1000 - 1);
    recording.advanceClock(t * 1000);
  }
  const { points } = deriveWorkoutData(recording.getWorkout(), recording.getFinalSamples());
  return { efforts: computeBestEfforts(points), ranges };
}

/** Tries every end second. A range that is at most 2% short counts at its own pace. */
function computeTrueBestSec(ranges, distanceM) {
  let bestSec = Infinity;
  for (const range of ranges) {
    const totalM = range.at(-1) - range[0];
    if (totalM < distanceM && totalM >= 0.98 * distanceM)
      bestSec = Math.min(bestSec, ((range.length - 1) * distanceM) / totalM);
    range.forEach((endM, endSec) => {
      const index = range.findIndex((startM) => startM > endM - distanceM);
      if (index === 0) return;
      const startSec = index - (range[index] - (endM - distanceM)) / (range[index] - range[index - 1]);
      bestSec = Math.min(bestSec, endSec - startSec);
    });
  }
  return bestSec;
}

test('reports no time below the true best, with any counter and any faults', () => {
  const faultsArbitrary = fc.subarray(['drop', 'pause', 'stalled', 'spike']);
  let effortCount = 0;
  fc.assert(
    fc.property(fc.noShrink(fc.nat()), COUNTER_ARBITRARY, faultsArbitrary, (seed, counter, faults) => {
      const { efforts, ranges } = recordBelt(seed, counter, faults);
      const toleranceM = faults.includes('drop') ? PACKET_DISTANCE_M : 0;
      effortCount += efforts.length;
      for (const { distanceM, durationSec } of efforts) {
        expect(durationSec).toBeGreaterThanOrEqual(computeTrueBestSec(ranges, distanceM - toleranceM) - 1);
      }
    }),
    PARAMETERS,
  );
  expect(effortCount).toBeGreaterThan(PARAMETERS.numRuns);
});

test('reports the true best of a run without faults, up to its last counter step', () => {
  fc.assert(
    fc.property(fc.noShrink(fc.nat()), COUNTER_ARBITRARY, (seed, counter) => {
      const {
        efforts,
        ranges: [range],
      } = recordBelt(seed, counter);
      const countedRange = range.filter((distanceM) => distanceM <= range.at(-1) - counter.stepM);
      for (const { distanceM } of EFFORT_DISTANCES) {
        if (countedRange.at(-1) - range[0] < distanceM + 10) continue;
        const { durationSec } = efforts.find((effort) => effort.distanceM === distanceM);
        expect(durationSec).toBeLessThanOrEqual(computeTrueBestSec([countedRange], distanceM + PACKET_DISTANCE_M) + 1);
      }
    }),
    { ...PARAMETERS, numRuns: PARAMETERS.numRuns / 3 },
  );
});
