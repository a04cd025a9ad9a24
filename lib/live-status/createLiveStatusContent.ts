import { formatMetric, formatZone } from '@/lib/activity/metrics';
import type { WorkoutStatus } from '@/lib/activity/workoutNotices';
import { joinQuantity, MISSING_VALUE } from '@/lib/format/quantities';
import type { Units } from '@/lib/format/units';
import { PALETTES } from '@/lib/theme/palette';
import type { Readings } from '@/lib/workout/Sensors';
import type { LiveWorkout } from '@/stores/liveStore';

import type { LiveStatusContent } from './LiveStatus';

const STALE_TIMEOUT_MS = 60_000;
/** `durationSec` is whole seconds, so the start computed from it varies by up to a second between updates. */
const TIMER_TOLERANCE_MS = 1500;

/** Keeps `previousEpochMs` while it is accurate, so that the system's timer never repeats or skips a second. */
function computeTimerStart(workout: LiveWorkout, nowEpochMs: number, previousEpochMs: number | null): number | null {
  if (workout.state === 'paused') return null;
  const epochMs = nowEpochMs - workout.durationSec * 1000;
  return previousEpochMs !== null && Math.abs(epochMs - previousEpochMs) < TIMER_TOLERANCE_MS
    ? previousEpochMs
    : epochMs;
}

function joinAvailableParts(parts: (string | null)[]): string {
  return parts.filter((part) => part !== null && part !== MISSING_VALUE).join(' · ');
}

export function createLiveStatusContent(
  source: { readings: Readings; workout: LiveWorkout; status: WorkoutStatus },
  units: Units,
  nowEpochMs: number,
  previousContent?: LiveStatusContent,
): LiveStatusContent {
  const { readings, workout, status } = source;
  const [time, distance, pace, hr] = (['time', 'distance', 'pace', 'hr'] as const).map((metricId) =>
    formatMetric(metricId, source, units),
  );
  const zone = formatZone(source);
  const zoneText = zone.zoneIndex === null ? null : zone.text;
  const pausedTime = workout.state === 'paused' ? time.value : null;
  return {
    ...status,
    timerStartEpochMs: computeTimerStart(workout, nowEpochMs, previousContent?.timerStartEpochMs ?? null),
    // Without packets iOS suspends the app, and what is shown stays true.
    staleEpochMs: readings.speedMps || readings.hr ? nowEpochMs + STALE_TIMEOUT_MS : null,
    time,
    distance,
    pace,
    hr,
    zoneIndex: zone.zoneIndex ?? 0,
    zoneText,
    notificationTitle: joinAvailableParts([status.statusText, pausedTime, joinQuantity(distance)]),
    notificationText: joinAvailableParts([joinQuantity(pace), joinQuantity(hr), zoneText]),
    notificationColor: PALETTES.light.primary,
  };
}
