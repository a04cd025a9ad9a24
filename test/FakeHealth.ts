import type { StoreApi } from 'zustand/vanilla';

import { createFakeStore } from '@/dev/createFakeStore';
import type { HealthExporter, HealthPermissionStatus, HealthWorkout } from '@/lib/export/HealthExporter';
import { ExportError } from '@/lib/export/types';
import type { KeyValueStore } from '@/lib/services/types';
import type { Workout } from '@/lib/workout/types';

/** `timeout` stores the workout and never responds, which is the case that could make a duplicate. */
export type HealthOutcome = 'grant' | 'deny' | 'timeout' | 'unavailable';

export interface FakeHealthState {
  outcome: HealthOutcome;
  /** Until the first prompt the permission is undetermined, unless `outcome` is `deny`. */
  promptCount: number;
  openSettingsCount: number;
  /** Every call of `saveWorkout`. */
  saveRequests: { workoutId: string; version: number }[];
  /** The store's content, by workout id. */
  sessions: Record<string, { workout: Workout; version: number }>;
}

export class FakeHealth implements HealthExporter {
  readonly name = 'Apple Health';
  readonly store: StoreApi<FakeHealthState>;

  constructor(keyValueStore: KeyValueStore) {
    this.store = createFakeStore<FakeHealthState>(keyValueStore, 'fakeHealth', {
      outcome: 'grant',
      promptCount: 0,
      openSettingsCount: 0,
      saveRequests: [],
      sessions: {},
    });
  }

  async getPermissionStatus(): Promise<HealthPermissionStatus> {
    return this.resolvePermission();
  }

  async requestPermission(): Promise<HealthPermissionStatus> {
    this.store.setState(({ promptCount }) => ({ promptCount: promptCount + 1 }));
    return this.resolvePermission();
  }

  openSettings(): void {
    this.store.setState(({ openSettingsCount }) => ({ openSettingsCount: openSettingsCount + 1 }));
  }

  async saveWorkout({ workout }: HealthWorkout, version: number): Promise<void> {
    const { outcome, saveRequests, sessions } = this.store.getState();
    this.store.setState({ saveRequests: [...saveRequests, { workoutId: workout.id, version }] });
    if (this.resolvePermission() !== 'granted') throw new ExportError('Permission denied');
    if (version > (sessions[workout.id]?.version ?? -1)) {
      this.store.setState({ sessions: { ...sessions, [workout.id]: { workout, version } } });
    }
    if (outcome === 'timeout') await new Promise(() => undefined);
  }

  private resolvePermission(): HealthPermissionStatus {
    const { outcome, promptCount } = this.store.getState();
    if (outcome === 'unavailable') return 'unavailable';
    if (outcome === 'deny') return 'denied';
    return promptCount > 0 ? 'granted' : 'undetermined';
  }
}
