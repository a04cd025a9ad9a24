import type { Units } from '@/lib/format/units';

import type { ReadonlyStore } from './types';

export interface SystemState {
  isForeground: boolean;
  colorScheme: 'light' | 'dark';
  /** 1 at the default text size. */
  fontScale: number;
  isReducedMotionEnabled: boolean;
  isScreenReaderEnabled: boolean;
}

export type Orientation = 'portrait' | 'landscape';

export type HapticPattern = 'lap' | 'finish';

/** System calls that a browser or a test lacks. None of the `void` methods throws. */
export interface SystemService {
  readonly state: ReadonlyStore<SystemState>;
  createUuid(): string;
  getLocaleUnits(): Units;
  openSettings(): void;
  playHaptic(pattern: HapticPattern): void;
  /** Null follows the phone's own rotation again. */
  lockOrientation(orientation: Orientation | null): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Speaks `message` through the screen reader, if one is on. */
  announceMessage(message: string): void;
}
