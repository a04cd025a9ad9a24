import { generateWorkout } from '@/dev/generateWorkout';
import { deriveWorkoutData } from '@/lib/workout/deriveWorkoutData';

import { createCorrectionInput, evaluateCorrectionForm } from './correctionForm';
import { applyCorrection } from './correctWorkout';

const NO_TREADMILL = { speedMps: null, inclinePct: null, distanceM: null, kcal: null };
const { workout: WORKOUT } = generateWorkout({ seed: 1, startedAt: Date.UTC(2027, 0, 5, 18), durationSec: 0 });

/** 30 minutes at 3 m/s, 2% and 0.2 kcal/s. */
function createSamples(getOverrides = () => ({})) {
  return Array.from({ length: 1800 }, (_, index) => index + 1).map((t) => ({
    ...{ t, speedMps: 3, inclinePct: 2, distanceM: 3 * t, kcal: Math.floor(t / 5), hr: 143, gap: false },
    ...getOverrides(t),
  }));
}

function evaluateInput(input, { samples = createSamples(), workout = WORKOUT, units = 'km' } = {}) {
  return evaluateCorrectionForm(workout, samples, { ...createCorrectionInput(workout, samples), ...input }, units);
}

function deriveCorrectedData(input, { samples = createSamples(), workout = WORKOUT } = {}) {
  return deriveWorkoutData(applyCorrection(workout, evaluateInput(input, { samples, workout }).result.values), samples);
}

describe('trim', () => {
  test.each([
    ['without a drop', () => false],
    ['that starts inside a drop', (t) => t > 100 && t < 400],
    ['that ends inside a drop', (t) => t > 1400 && t < 1700],
    ['that keeps only a drop', (t) => t > 100 && t < 1700],
  ])('%s counts only the kept distance, calories and climb', (_, isDropped) => {
    const samples = createSamples((t) => isDropped(t) && { ...NO_TREADMILL, gap: true });
    const inclineSec = samples.slice(150, 1500).filter(({ gap }) => !gap).length;
    expect(evaluateInput({ startTrimText: '2:30', endTrimText: '5' }, { samples }).result.preview).toMatchObject({
      durationSec: 1350,
      distanceM: 4050,
      kcal: 270,
      elevationGainM: expect.closeTo(inclineSec * 0.06),
    });
  });

  test('is in timer time, and the form shows it again', () => {
    const samples = createSamples((t) => t > 60 && { t: t + 500 });
    const input = { startTrimText: '1:00', endTrimText: '2:05' };
    const { workout } = deriveCorrectedData(input, { samples });
    expect(workout.correction.keptRange).toEqual({ startSec: 560, endSec: 2175 });
    expect(createCorrectionInput(workout, samples)).toMatchObject(input);
  });

  test('keeps only the lap marks inside it', () => {
    const workout = { ...WORKOUT, lapDistanceM: 10_000, lapMarksSec: [30, 600, 1790] };
    expect(deriveCorrectedData({ startTrimText: '1', endTrimText: '1' }, { workout }).laps).toMatchObject([
      { startSec: 60, endSec: 600, trigger: 'manual' },
      { startSec: 600, endSec: 1740, trigger: 'finish' },
    ]);
  });

  test('gives no calories to a treadmill whose energy counter stayed at 0', () => {
    const samples = createSamples((t) => ({ kcal: 3 * t < 500 ? 0 : null }));
    expect(evaluateInput({ endTrimText: '29' }, { samples }).result.preview.kcal).toBeNull();
  });

  test('leaves at least a second', () => {
    expect(evaluateInput({ startTrimText: '30' }).errors.startTrim).toMatch('less than 30:00');
    expect(evaluateInput({ startTrimText: '20', endTrimText: '10' }).errors.endTrim).toMatch('less than 10:00');
    expect(evaluateInput({ startTrimText: '20', endTrimText: '9:59' }).result.preview.durationSec).toBe(1);
  });
});

describe('distance', () => {
  test('an untouched field keeps the exact distance', () => {
    expect(evaluateInput({}, { units: 'mi' })).toMatchObject({
      distanceText: '3.35',
      result: { preview: { distanceM: 5400, correction: null } },
    });
    const { workout } = deriveCorrectedData({ distanceText: '5,5' });
    expect(evaluateInput({ sport: 'walk' }, { workout, units: 'mi' }).result.preview.distanceM).toBe(5500);
  });

  test.each([
    ['a constant speed', () => ({}), '6', 4000],
    ['a stopped belt at the end', (t) => t > 1200 && { speedMps: 0, distanceM: 3600 }, '4', 4000],
    ['a drop at the end', (t) => t > 600 && { ...NO_TREADMILL, gap: true }, '4.8', 3300],
    ['no treadmill', () => NO_TREADMILL, '6', 4000],
    ['a treadmill that reported no movement', () => ({ speedMps: 0, distanceM: 0 }), '6', 4000],
  ])(
    'with %s, an untouched entered distance follows a trim and its removal',
    (_, getOverrides, distanceText, expectedM) => {
      const samples = createSamples(getOverrides);
      const { workout } = deriveCorrectedData({ distanceText }, { samples });
      const trimmed = evaluateInput({ endTrimText: '10' }, { workout, samples });
      expect(trimmed.distanceText).toBe((expectedM / 1000).toFixed(2));
      expect(trimmed.result.preview.distanceM).toBe(expectedM);
      expect(evaluateInput({ endTrimText: '' }, { workout: trimmed.result.preview, samples }).result.preview).toEqual(
        workout,
      );
    },
  );

  test('an emptied field returns to the recorded distance', () => {
    const { workout } = deriveCorrectedData({ distanceText: '6' });
    expect(evaluateInput({ distanceText: ' ' }, { workout }).result.preview.correction).toBeNull();
  });

  test.each([
    [{ distanceText: '5000' }, 'km', 'Enter at most 15.00 kilometres'],
    [{ distanceText: '10' }, 'mi', 'Enter at most 9.32 miles'],
    [{ distanceText: '0' }, 'km', 'Enter at least 0.01 km'],
    [{ endTrimText: '25', distanceText: '6' }, 'km', 'Enter at most 2.50 kilometres'],
  ])('refuses %j in %s', (input, units, expectedError) => {
    const { workout } = deriveCorrectedData({ distanceText: '6' });
    const { errors, result } = evaluateInput(input, { workout, units });
    expect(errors.distance).toMatch(expectedError);
    expect(result).toBeNull();
  });

  test('a multiple of the lap distance opens no further lap', () => {
    const workout = { ...WORKOUT, lapDistanceM: 403 };
    expect(deriveCorrectedData({ distanceText: '4.03' }, { workout }).laps).toHaveLength(10);
  });

  test.each([
    ['a treadmill that reads low', () => ({})],
    ['only a heart-rate monitor', () => NO_TREADMILL],
    ['a treadmill that reported no movement', () => ({ speedMps: 0, distanceM: 0 })],
    ['a treadmill that stopped reporting movement after 5 seconds', (t) => t > 5 && { speedMps: 0, distanceM: 15 }],
  ])('with %s, speed and distance agree in every second', (_, getOverrides) => {
    const { workout, points } = deriveCorrectedData({ distanceText: '6.3' }, { samples: createSamples(getOverrides) });
    expect(workout.distanceM).toBe(6300);
    expect(points.filter(({ speedMps }) => Math.abs(speedMps - 3.5) > 1e-6)).toEqual([]);
    expect(points.filter(({ t, distanceM }) => Math.abs(distanceM - 3.5 * t) > 1e-6)).toEqual([]);
  });

  test('after a drop that never ended, the added distance leaves the measured part as it was', () => {
    const samples = createSamples((t) => t > 600 && { ...NO_TREADMILL, gap: true });
    const { points } = deriveCorrectedData({ distanceText: '4.8' }, { samples });
    expect(points[599]).toMatchObject({ speedMps: expect.closeTo(3), distanceM: expect.closeTo(1800) });
    expect(points[1799]).toMatchObject({ speedMps: expect.closeTo(2.5), distanceM: 4800 });
  });
});
