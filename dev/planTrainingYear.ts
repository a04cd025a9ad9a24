import { computeDayStartMs, DAY_MS } from '@/lib/progress/calendar';
import type { LocalStart } from '@/lib/workout/localTime';

import type { GeneratorOptions, WorkoutProfile } from './generateWorkout';
import { SeededRandom } from './SeededRandom';

const DAY_COUNT = 365;
/** Two weeks without a workout, in days before today. */
const BREAK_RANGE_DAYS = { min: 150, max: 165 };

interface Template extends WorkoutProfile {
  durationRangeMin: [number, number];
  probability: number;
  fields?: Partial<GeneratorOptions>;
}

/** Indexed by weekday, where 0 is Sunday. */
const TEMPLATES: Partial<Record<number, Template>> = {
  0: {
    probability: 0.85,
    durationRangeMin: [50, 125],
    speedRangeKmh: [10, 11.5],
    inclineRangePct: [0, 1.5],
    fields: { title: 'Long run' },
  },
  1: {
    probability: 0.4,
    durationRangeMin: [20, 40],
    speedRangeKmh: [5, 6.5],
    inclineRangePct: [2, 8],
    fields: { sport: 'walk' },
  },
  2: {
    probability: 0.8,
    durationRangeMin: [25, 40],
    speedRangeKmh: [9, 16],
    inclineRangePct: [1, 1],
    fields: { title: 'Intervals' },
  },
  4: { probability: 0.8, durationRangeMin: [25, 45], speedRangeKmh: [9.5, 11.5], inclineRangePct: [0, 2] },
  5: {
    probability: 0.3,
    durationRangeMin: [20, 35],
    speedRangeKmh: [8, 11],
    inclineRangePct: [2, 9],
    fields: { title: 'Hill repeats' },
  },
};

/** The year before `now` of a runner who gets 10% faster. A day's seed is its date, so its workout id is stable. */
export function planTrainingYear(now: LocalStart): GeneratorOptions[] {
  const { utcOffsetSec } = now;
  const todayIndex = computeDayStartMs(now) / DAY_MS;
  const plan: GeneratorOptions[] = [];
  for (let ageDays = DAY_COUNT; ageDays > 0; ageDays -= 1) {
    const dayIndex = todayIndex - ageDays;
    const random = new SeededRandom(dayIndex);
    const template = TEMPLATES[new Date(dayIndex * DAY_MS).getUTCDay()];
    const isBreak = ageDays >= BREAK_RANGE_DAYS.min && ageDays <= BREAK_RANGE_DAYS.max;
    if (!template || isBreak || !random.drawBoolean(template.probability)) continue;
    const { durationRangeMin, speedRangeKmh, inclineRangePct, fields } = template;
    const speedFactor = 1 - (0.1 * ageDays) / DAY_COUNT;
    const startMinute = random.drawElement([7, 12, 18]) * 60 + random.drawInteger(0, 59);
    plan.push({
      seed: dayIndex,
      startedAt: dayIndex * DAY_MS + (startMinute * 60 - utcOffsetSec) * 1000,
      utcOffsetSec,
      durationSec: random.drawInteger(durationRangeMin[0] * 60, durationRangeMin[1] * 60),
      profile: { speedRangeKmh: [speedRangeKmh[0] * speedFactor, speedRangeKmh[1] * speedFactor], inclineRangePct },
      hasHeartRate: random.drawBoolean(0.9),
      ...fields,
    });
  }
  return plan;
}
