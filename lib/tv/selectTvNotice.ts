import { formatWorkoutStatus } from '@/lib/metrics/metrics';
import type { LiveState } from '@/stores/liveStore';

interface TvNotice {
  text: string;
  isWarning: boolean;
}

/** The TV has room for one notice, so this returns the most urgent. It is null while recording is normal. */
export function selectTvNotice({ workout }: LiveState): TvNotice | null {
  if (!workout) return null;
  if (workout.hasWriteError) return { text: 'Check your phone', isWarning: true };
  if (workout.state !== 'recording') {
    return { text: formatWorkoutStatus(workout), isWarning: workout.state === 'interrupted' };
  }
  return workout.isTreadmillSilent ? { text: 'No data from treadmill', isWarning: true } : null;
}
