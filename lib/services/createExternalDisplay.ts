import { createStore } from 'zustand/vanilla';

import type { ExternalDisplayModule } from '@/modules/external-display';

import type { ExternalDisplay } from './types';

/** The `AppRegistry` key of the TV's root. A surface starts only once the entry file has run to its end. */
export const TV_COMPONENT_NAME = 'tv';

export function createExternalDisplay(nativeModule: ExternalDisplayModule): ExternalDisplay {
  const store = createStore(() => ({ isConnected: false }));
  // The listener comes first: `presentComponent` reports a display that was connected before launch.
  nativeModule.addListener('onDisplayConnectionChange', ({ isConnected }) => store.setState({ isConnected }));
  nativeModule
    .presentComponent(TV_COMPONENT_NAME)
    .catch((error) => console.warn(`presentComponent failed for componentName ${TV_COMPONENT_NAME}`, error));
  return store;
}
