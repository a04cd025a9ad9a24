import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { AccessibilityInfo, Appearance, AppState, Dimensions } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { SystemService, SystemState } from './SystemService';
import type { ReadonlyStore } from './types';

const KEEP_AWAKE_TAG = 'workout';
const ORIENTATION_LOCKS = { portrait: OrientationLock.PORTRAIT_UP, landscape: OrientationLock.LANDSCAPE };

function logFailure(error: unknown): void {
  console.warn('System call failed', error);
}

function getColorScheme(): SystemState['colorScheme'] {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

function createSystemStateStore(): ReadonlyStore<SystemState> {
  const store = createStore<SystemState>(() => ({
    isForeground: AppState.currentState !== 'background',
    colorScheme: getColorScheme(),
    fontScale: Dimensions.get('window').fontScale,
    isReducedMotionEnabled: false,
    isScreenReaderEnabled: false,
  }));
  const setReducedMotion = (isReducedMotionEnabled: boolean): void => store.setState({ isReducedMotionEnabled });
  const setScreenReader = (isScreenReaderEnabled: boolean): void => store.setState({ isScreenReaderEnabled });
  // iOS reports "inactive" under a permission prompt or Control Center, while the app is still on screen.
  AppState.addEventListener('change', (status) => store.setState({ isForeground: status !== 'background' }));
  Appearance.addChangeListener(() => store.setState({ colorScheme: getColorScheme() }));
  Dimensions.addEventListener('change', ({ window }) => store.setState({ fontScale: window.fontScale }));
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion, logFailure);
  AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader, logFailure);
  return store;
}

export function createSystemService(): SystemService {
  return {
    state: createSystemStateStore(),
    createUuid: randomUUID,
    getLocaleUnits: () => (['us', 'uk'].includes(getLocales()[0].measurementSystem ?? '') ? 'mi' : 'km'),
    openSettings() {
      Linking.openSettings().catch(logFailure);
    },
    playHaptic(pattern) {
      const feedback =
        pattern === 'lap'
          ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)
          : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      feedback.catch(logFailure);
    },
    lockOrientation(orientation) {
      lockAsync(orientation ? ORIENTATION_LOCKS[orientation] : OrientationLock.DEFAULT).catch(logFailure);
    },
    setKeepAwake(isEnabled) {
      // Android ignores a tag that is already active, so a recreated activity's window would never get the flag.
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logFailure);
      if (isEnabled) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logFailure);
    },
    announceMessage: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
