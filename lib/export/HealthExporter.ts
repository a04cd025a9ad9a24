import type { WorkoutData } from '@/lib/workout/types';

/** `unavailable`: the phone has no health store, or it needs an update. */
export type HealthPermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface HealthWorkout extends WorkoutData {
  /** The `t` of the last stored sample, counted or not. No earlier save of this workout extends past it. */
  recordedSec: number;
}

export interface HealthExporter {
  /** The store's name as runners know it, such as "Apple Health". */
  readonly name: string;
  /** Never prompts. */
  getPermissionStatus(): Promise<HealthPermissionStatus>;
  requestPermission(): Promise<HealthPermissionStatus>;
  /** Opens the system screen on which the permission is changed. */
  openSettings(): void;
  /**
   * Writes one indoor session of at least one second, keyed by the workout id; a greater `version` replaces what is
   * stored. Never prompts, and rejects with `ExportError('Permission denied')` without permission.
   */
  saveWorkout(data: HealthWorkout, version: number): Promise<void>;
}
