import { resolveSettings } from '@/lib/billing/resolveSettings';
import { countRemainingStarts, getCurrentWeekKey } from '@/lib/billing/startLimit';
import { getTreadmillSport } from '@/lib/corrections/treadmillSports';
import { selectTier } from '@/stores/entitlementStore';

import type { Runtime } from './createRuntime';

type StartBlocker = 'unfinishedWorkout' | 'startLimit';

/** Reads only cached state, so the store never delays Start. */
export function findStartBlocker({ recorder, startLog, entitlement, services }: Runtime): StartBlocker | null {
  if (recorder.hasUnfinishedWorkout()) return 'unfinishedWorkout';
  const tier = selectTier(entitlement.getState());
  return countRemainingStarts(startLog.getState(), getCurrentWeekKey(services.clock), tier) > 0 ? null : 'startLimit';
}

/** Begins recording with the connected devices, and counts the start on either tier. */
export function startWorkout(runtime: Runtime): StartBlocker | 'started' {
  const blocker = findStartBlocker(runtime);
  if (blocker) return blocker;
  const tier = selectTier(runtime.entitlement.getState());
  const { maxHr, zoneBounds, lapDistanceM } = resolveSettings(runtime.settings.getState(), tier);
  const weekKey = getCurrentWeekKey(runtime.services.clock);
  const { treadmill } = runtime.devices.connections.getState();
  runtime.recorder.startWorkout({
    sport: getTreadmillSport(runtime, treadmill?.status === 'connected' ? treadmill.deviceId : null),
    createdByTier: tier,
    lapDistanceM,
    zones: { maxHr, bounds: zoneBounds },
  });
  void runtime.startLog.forceState(
    ({ counts }) => ({ counts: { ...counts, [weekKey]: (counts[weekKey] ?? 0) + 1 } }),
    runtime.services.clock,
  );
  return 'started';
}
