import type { Periods } from '@/lib/progress/calendar';

/** Every query of the workout tables has the prefix `workouts`, so one invalidation refreshes every view. */
export const queryKeys = {
  workouts: ['workouts'],
  history: ['workouts', 'history'],
  monthTotals: (monthKey: string) => ['workouts', 'monthTotals', monthKey],
  periodTotals: (periods: Periods) => ['workouts', 'periodTotals', periods],
  dayWorkouts: (dayMs: number) => ['workouts', 'day', dayMs],
  recordedDayRange: ['workouts', 'recordedDayRange'],
  bestEfforts: ['workouts', 'bestEfforts'],
  newBestEfforts: (workoutId: string) => ['workouts', 'bestEfforts', workoutId],
  lastWorkout: ['workouts', 'last'],
  workout: (workoutId: string) => ['workouts', 'summary', workoutId],
  laps: (workoutId: string) => ['workouts', 'laps', workoutId],
  workoutData: (workoutId: string) => ['workouts', 'data', workoutId],
  recordedSamples: (workoutId: string) => ['workouts', 'samples', workoutId],
  treadmillSports: ['workouts', 'treadmillSports'],
  backupReminder: (resetAt: number) => ['workouts', 'backupReminder', resetAt],
  exports: ['exports'],
  exportRecords: (workoutId: string) => ['exports', workoutId],
  healthPermission: ['healthPermission'],
  entitlement: ['billing', 'entitlement'],
  plans: ['billing', 'plans'],
} as const;
