import type { WorkoutData } from '@/lib/workout/types';

/** `unavailable`: the phone has no health store, or it needs an update. */
export type HealthPermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export class HealthPermissionError extends Error {
  constructor() {
    super('Health store write permission for workouts is not granted');
  }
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
   * Writes one indoor session, keyed by the workout id; a greater `version` replaces what is stored.
   * Never prompts, and rejects with `HealthPermissionError` without permission.
   */
  saveWorkout(data: WorkoutData, version: number): Promise<void>;
}
