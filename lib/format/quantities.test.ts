import {
  formatCalories,
  formatClimb,
  formatDistance,
  formatDuration,
  formatPace,
  formatSpeed,
  joinQuantity,
} from './quantities';

test.each([
  [formatDuration(0), '0:00', '0 seconds'],
  [formatDuration(3599.6), '1:00:00', '1 hour'],
  [formatDuration(36_061), '10:01:01', '10 hours 1 minute 1 second'],
  [formatDistance(5000, 'mi'), '3.11 mi', '3.11 miles'],
  [formatSpeed(3, 'km'), '10.8 km/h', '10.8 kilometres per hour'],
  [formatPace(1000 / 299.7, 'km'), '5:00 /km', '5 minutes per kilometre'],
  [formatPace(0, 'km'), '—', 'not available'],
  [formatClimb(100, 'mi'), '328 ft', '328 feet'],
  [formatCalories(null), '—', 'not available'],
  [formatCalories(0), '0 kcal', '0 kilocalories'],
])('formats %j', (quantity, expectedText, expectedSpoken) => {
  expect([joinQuantity(quantity), quantity.spoken]).toEqual([expectedText, expectedSpoken]);
});
