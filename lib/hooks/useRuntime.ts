import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { canUseFeature, type ProFeature } from '@/lib/billing/tier';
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

export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  return useStore(useRuntime().live, selector);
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

export function useIsUnlocked(feature: ProFeature): boolean {
  return canUseFeature(useStore(useRuntime().entitlement, selectTier), feature);
}
