import { createStore } from 'zustand/vanilla';

import type { Units } from '@/lib/format/units';
import type { HapticPattern, Orientation, SystemService, SystemState } from '@/lib/services/SystemService';

/** Records the system calls that the app makes. */
export class FakeSystem implements SystemService {
  readonly state = createStore<SystemState>(() => ({
    isForeground: true,
    colorScheme: 'light',
    fontScale: 1,
    isReducedMotionEnabled: false,
    isScreenReaderEnabled: false,
  }));
  readonly orientationLock = createStore<Orientation | null>(() => null);
  readonly haptics: HapticPattern[] = [];
  readonly announcements: string[] = [];
  localeUnits: Units = 'km';
  openSettingsCount = 0;
  isKeepAwakeEnabled = false;

  createUuid(): string {
    return crypto.randomUUID();
  }

  getLocaleUnits(): Units {
    return this.localeUnits;
  }

  openSettings(): void {
    this.openSettingsCount += 1;
  }

  playHaptic(pattern: HapticPattern): void {
    this.haptics.push(pattern);
  }

  lockOrientation(orientation: Orientation | null): void {
    this.orientationLock.setState(orientation);
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepAwakeEnabled = isEnabled;
  }

  announceMessage(message: string): void {
    this.announcements.push(message);
  }
}
