import { createLiveWorkout } from '@/test/createLiveWorkout';

import { formatMetric, formatZone } from './metrics';

function createSource(hr: number | null = 142) {
  return { readings: { speedMps: 3, inclinePct: 1.5, hr }, workout: createLiveWorkout() };
}

test.each([
  ['speed', 'km', '10.8', 'km/h', 'Speed 10.8 kilometres per hour'],
  ['speed', 'mi', '6.7', 'mph', 'Speed 6.7 miles per hour'],
  ['pace', 'km', '5:33', '/km', 'Pace 5 minutes 33 seconds per kilometre'],
  ['pace', 'mi', '8:56', '/mi', 'Pace 8 minutes 56 seconds per mile'],
  ['incline', 'km', '1.5', '%', 'Incline 1.5 percent'],
  ['distance', 'km', '3.42', 'km', 'Distance 3.42 kilometres'],
  ['distance', 'mi', '2.12', 'mi', 'Distance 2.12 miles'],
  ['time', 'km', '18:37', '', 'Time 18 minutes 37 seconds'],
  ['kcal', 'km', '246', 'kcal', 'Calories 246 kilocalories'],
  ['hr', 'km', '142', 'bpm', 'Heart rate 142, zone 3'],
  ['zone', 'km', '3', '74%', 'Zone 3, 74 percent of maximum heart rate'],
  ['lap', 'km', '2:14', 'lap 4', 'Lap time 2 minutes 14 seconds, lap 4'],
] as const)('formats %s in %s', (metricId, units, value, unit, spoken) => {
  expect(formatMetric(metricId, createSource(), units)).toMatchObject({ value, unit, spoken });
});

test.each(['speed', 'pace', 'incline', 'distance', 'kcal', 'hr', 'zone'] as const)(
  'shows a dash for a missing %s',
  (metricId) => {
    const readings = { speedMps: null, inclinePct: null, hr: null };
    const workout = createLiveWorkout({ distanceM: null, kcal: null });
    const { label, value, spoken } = formatMetric(metricId, { readings, workout }, 'km');
    expect([value, spoken]).toEqual(['—', `${label} not available`]);
  },
);

test.each([
  [null, null, 'No heart rate', 'Heart rate not available'],
  [94, 0, 'Below zone 1', 'Heart rate 94, below zone 1'],
  [95, 1, 'Zone 1 · 50%', 'Heart rate 95, zone 1'],
  [143, 3, 'Zone 3 · 75%', 'Heart rate 143, zone 3'],
  [200, 5, 'Zone 5 · 105%', 'Heart rate 200, zone 5'],
])('formats the zone of heart rate %s', (hr, zoneIndex, text, spoken) => {
  expect(formatZone(createSource(hr))).toEqual({ zoneIndex, text });
  expect(formatMetric('hr', createSource(hr), 'km').spoken).toBe(spoken);
});
