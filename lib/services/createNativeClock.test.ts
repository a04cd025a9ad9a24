import { createNativeClock } from './createNativeClock';

function createClock() {
  const listeners = new Set();
  const clock = createNativeClock({
    getMonotonicMs: () => 5000,
    addListener(eventName, listener) {
      if (eventName === 'onTick') listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return { clock, emitNativeTick: () => listeners.forEach((listener) => listener()) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps monotonic time when the wall clock changes', () => {
  const { clock } = createClock();
  jest.setSystemTime(1234);
  expect([clock.getMonotonicMs(), clock.getEpochMs()]).toEqual([5000, 1234]);
});

test('reports a positive UTC offset east of UTC', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  expect(createClock().clock.getUtcOffsetSec()).toBe(19_800);
});

test('ticks from the interval and from the native event until unsubscribed', () => {
  const { clock, emitNativeTick } = createClock();
  const listener = jest.fn();
  const unsubscribeFromTicks = clock.subscribeToTicks(listener);
  emitNativeTick();
  expect(listener).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1000);
  expect(listener).toHaveBeenCalledTimes(5);
  unsubscribeFromTicks();
  emitNativeTick();
  jest.advanceTimersByTime(1000);
  expect(listener).toHaveBeenCalledTimes(5);
});
