import fc from 'fast-check';

import { computeLaps, createIntervalRules, findLapBoundaries, TRACK_START } from './laps';
import { LiveLapTracker } from './LiveLapTracker';
import { appendToTrack, buildTrack } from './track';

const createSample = (t, speedMps, distanceM) => ({
  t,
  speedMps,
  distanceM,
  inclinePct: null,
  kcal: null,
  hr: 140,
  gap: false,
});
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function createSamples(speeds, resolutionM = 1) {
  let distanceM = 0;
  return speeds.map((speedMps, index) =>
    createSample(index + 1, speedMps, Math.floor((distanceM += speedMps) / resolutionM) * resolutionM),
  );
}

const workoutArbitrary = fc.record({
  speeds: fc.array(fc.integer({ min: 0, max: 6 }), { minLength: 1, maxLength: 300, size: 'max' }),
  resolutionM: fc.constantFrom(1, 10, 100, 161),
  lapDistanceM: fc.constantFrom(100, 160.9344, 400),
  lapMarksSec: fc
    .uniqueArray(fc.integer({ min: 1, max: 300 }))
    .map((marks) => marks.sort((left, right) => left - right)),
});

test('closes automatic laps on exact multiples, which a manual lap does not move', () => {
  const { points } = buildTrack(createSamples(Array(450).fill(5)), []);
  const laps = computeLaps(points, { lapDistanceM: 1000, lapMarksSec: [60] });
  expect(laps.map(({ endSec, distanceM, trigger }) => [endSec, distanceM, trigger])).toEqual([
    [60, 300, 'manual'],
    [200, 700, 'distance'],
    [400, 1000, 'distance'],
    [450, 250, 'finish'],
  ]);
});

test('spreads a 100 m step over the seconds before it, in proportion to speed', () => {
  const { points } = buildTrack(
    createSamples([...Array(10).fill(2), ...Array(10).fill(0), ...Array(20).fill(4)], 100),
    [],
  );
  expect([9, 19, 29, 39].map((index) => Math.round(points[index].distanceM))).toEqual([20, 20, 60, 100]);
});

test('gives an even pace when a late packet puts two steps into one second', () => {
  const samples = createSamples(Array(20).fill(3));
  samples[4].distanceM = samples[3].distanceM;
  const { points } = buildTrack(samples, []);
  expect(points.map(({ distanceM }) => Math.round(distanceM))).toEqual(samples.map(({ t }) => t * 3));
});

test('gives laps of at least a second that sum to the totals', () => {
  const property = fc.property(workoutArbitrary, ({ speeds, resolutionM, ...rules }) => {
    const samples = createSamples(speeds, resolutionM);
    const laps = computeLaps(buildTrack(samples, []).points, rules);
    expect(laps.every(({ durationSec, distanceM }) => durationSec >= 1 && distanceM >= 0)).toBe(true);
    expect(sumValues(laps.map((lap) => lap.durationSec))).toBe(samples.length);
    expect(sumValues(laps.map((lap) => lap.distanceM))).toBeCloseTo(samples.at(-1).distanceM);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('builds the same track from all samples at once as from one at a time', () => {
  const property = fc.property(workoutArbitrary, ({ speeds, resolutionM }) => {
    const samples = createSamples(speeds, resolutionM);
    const track = buildTrack([], []);
    for (const sample of samples) appendToTrack(track, [sample]);
    expect(buildTrack(samples, [])).toEqual(track);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('shows live, at each second, the lap that the whole track gives', () => {
  const property = fc.property(workoutArbitrary, ({ speeds, resolutionM, lapDistanceM, lapMarksSec }) => {
    const track = buildTrack([], []);
    const tracker = new LiveLapTracker();
    return createSamples(speeds, resolutionM).every((sample) => {
      appendToTrack(track, [sample]);
      const rules = { lapDistanceM, lapMarksSec: lapMarksSec.filter((t) => t <= sample.t) };
      const boundaries = findLapBoundaries(track.points, rules, TRACK_START);
      const { index, durationSec } = tracker.measureLaps(track, rules, sample.distanceM).currentLap;
      return index === boundaries.length && durationSec === sample.t - (boundaries.at(-1)?.timerSec ?? 0);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('measures live the intervals that computeLaps gives at Finish', () => {
  const property = fc.property(workoutArbitrary, ({ speeds, resolutionM, lapDistanceM, lapMarksSec }) => {
    const track = buildTrack([], []);
    const tracker = new LiveLapTracker();
    for (const sample of createSamples(speeds, resolutionM)) {
      appendToTrack(track, [sample]);
      const rules = { lapDistanceM, lapMarksSec: lapMarksSec.filter((t) => t < sample.t) };
      const { intervals } = tracker.measureLaps(track, rules, sample.distanceM);
      const [last, current] = computeLaps(track.points, createIntervalRules(rules))
        .slice(-2)
        .map(({ index, durationSec, distanceM }) => ({ index, durationSec, distanceM }));
      expect(intervals).toEqual(current ? { current, last } : null);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('measures the last whole mile', () => {
  const track = buildTrack(createSamples([...Array(403).fill(4), ...Array(500).fill(5)]), []);
  expect(new LiveLapTracker().measureLaps(track, { lapDistanceM: 1000, lapMarksSec: [] }, 4112).lastMileSec).toBe(322);
});
