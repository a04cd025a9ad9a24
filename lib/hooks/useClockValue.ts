import { useCallback, useSyncExternalStore } from 'react';

import type { Clock } from '@/lib/services/Clock';

import { useRuntime } from './useRuntime';

/** Evaluates `selector` on each tick, and renders when its result changes. */
export function useClockValue<Value extends string | number>(selector: (clock: Clock) => Value): Value {
  const { clock } = useRuntime().services;
  const subscribeToTicks = useCallback((listener: () => void) => clock.subscribeToTicks(listener), [clock]);
  return useSyncExternalStore(subscribeToTicks, () => selector(clock));
}
