import type { LiveStatusModule } from '@/modules/live-status';

import type { Clock } from './Clock';

const TICK_INTERVAL_MS = 250;

export function createNativeClock(nativeModule: Pick<LiveStatusModule, 'getMonotonicMs' | 'addListener'>): Clock {
  return {
    getMonotonicMs: () => nativeModule.getMonotonicMs(),
    getEpochMs: () => Date.now(),
    getUtcOffsetSec: () => -new Date().getTimezoneOffset() * 60,
    subscribeToTicks(listener) {
      const interval = setInterval(listener, TICK_INTERVAL_MS);
      // Android stops JavaScript timers in the background, even under a foreground service.
      const subscription = nativeModule.addListener('onTick', listener);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    },
  };
}
