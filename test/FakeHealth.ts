import type { HealthExporter, HealthPermissionStatus } from '@/lib/export/HealthExporter';
import type { KeyValueStore } from '@/lib/services/types';

export class FakeHealth implements HealthExporter {
  readonly name = 'Apple Health';
  constructor(readonly keyValueStore: KeyValueStore) {}
  async getPermissionStatus(): Promise<HealthPermissionStatus> {
    return 'granted';
  }
  async requestPermission(): Promise<HealthPermissionStatus> {
    return 'granted';
  }
  openSettings(): void {}
  async saveWorkout(): Promise<void> {}
}
