import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { canUseFeature, type ProFeature, type Tier } from '@/lib/billing/tier';
import type { Units } from '@/lib/format/units';
import type { Runtime } from '@/lib/runtime/createRuntime';
import type { SystemState } from '@/lib/services/SystemService';
import { selectTier } from '@/stores/entitlementStore';
import type { LiveState } from '@/stores/liveStore';
import type { Settings } from '@/stores/settingsStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** Triggers no render in the background: Android queues each commit there, and mounts them all in one frame on resume. */
export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  const { live, services } = useRuntime();
  const systemState = services.system.state;
  const subscribeInForeground = useCallback(
    (onChange: () => void) => {
      const notifyInForeground = (): void => {
        if (systemState.getState().isForeground) onChange();
      };
      const unsubscribeFromLive = live.subscribe(notifyInForeground);
      const unsubscribeFromSystem = systemState.subscribe(notifyInForeground);
      return () => {
        unsubscribeFromLive();
        unsubscribeFromSystem();
      };
    },
    [live, systemState],
  );
  return useSyncExternalStore(subscribeInForeground, () => selector(live.getState()));
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settings, selector);
}

export function useSystemState<Value>(selector: (state: SystemState) => Value): Value {
  return useStore(useRuntime().services.system.state, selector);
}

export function useUnits(): Units {
  return useSettings((settings) => settings.units);
}

export function useTier(): Tier {
  return useStore(useRuntime().entitlement, selectTier);
}

export function useIsUnlocked(feature: ProFeature): boolean {
  return canUseFeature(useTier(), feature);
}
