import {
  formatCalories,
  formatClimb,
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  joinQuantity,
} from './quantities';
import { METERS_PER_UNIT } from './units';

test.each([
  [formatDuration(0), '0:00', '0 seconds'],
  [formatDuration(3599.6), '1:00:00', '1 hour'],
  [formatDuration(36_061), '10:01:01', '10 hours 1 minute 1 second'],
  [formatDistance(4999.99, 'km'), '4.99 km', '4.99 kilometres'],
  [formatDistance(4996, 'km', 1), '4.9 km', '4.9 kilometres'],
  [formatDistance(1608, 'mi'), '0.99 mi', '0.99 miles'],
  [formatDistance(1609, 'mi'), '1.00 mi', '1.00 miles'],
  [formatSpeed(3, 'km'), '10.8 km/h', '10.8 kilometres per hour'],
  [formatPace(1000 / 299.7, 'km'), '5:00 /km', '5 minutes per kilometre'],
  [formatPace(0, 'km'), '—', 'not available'],
  [formatClimb(100, 'mi'), '328 ft', '328 feet'],
  [formatCalories(null), '—', 'not available'],
  [formatCalories(0), '0 kcal', '0 kilocalories'],
])('formats %j', (quantity, expectedText, expectedSpoken) => {
  expect([joinQuantity(quantity), quantity.spoken]).toEqual([expectedText, expectedSpoken]);
});

test.each(['km', 'mi'] as const)('shows each distance up to 200.00 %s as it was typed', (units) => {
  const texts = Array.from({ length: 20_001 }, (_, index) => (index / 100).toFixed(2));
  expect(texts.filter((text) => formatDistance(Number(text) * METERS_PER_UNIT[units], units).value !== text)).toEqual(
    [],
  );
});
