import { hasCompletedWorkouts } from '@/lib/db/completedWorkouts';
import type { Database } from '@/lib/db/Database';
import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';
import type { LocalStart } from '@/lib/workout/localTime';

export const REMINDER_WORKOUT_COUNT = 20;

export function isBackupReminderDue(database: Database, resetAt: number): Promise<boolean> {
  return hasCompletedWorkouts(database, REMINDER_WORKOUT_COUNT, { afterMs: resetAt });
}

/** Never rejects: the backup exists whether or not its date is stored. */
export function recordBackup({ settings }: RuntimeCore, creation: LocalStart): Promise<void> {
  return settings
    .saveState({ lastBackup: creation, backupReminderResetAt: creation.startedAt })
    .catch((error) => console.warn(`Failed to store lastBackup at ${creation.startedAt}`, error));
}

/** A restored backup counts as the last one, unless this phone has a later one or an earlier workout that it lacks. */
export async function recordRestoredBackup(
  runtime: RuntimeCore,
  creation: LocalStart,
  workoutCount: number,
): Promise<void> {
  const untilMs = creation.startedAt;
  if (untilMs <= (runtime.settings.getState().lastBackup?.startedAt ?? 0)) return;
  if (!(await hasCompletedWorkouts(runtime.database, workoutCount + 1, { untilMs })))
    await recordBackup(runtime, creation);
}
