import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { RuntimeProvider } from '@/components/shell/RuntimeProvider';

import { SimulatorPage } from './panel/SimulatorPage';
import { acquireTabLock, followBrowserSettings } from './simulator/browser';
import { Simulator } from './simulator/Simulator';

// The default on phones. Without it, an inactive tab stays under the active one and in the keyboard's focus order.
enableScreens();

const simulator = new Simulator();
// Browser tests drive the stand-ins through this handle.
Object.assign(window, { simulator });
followBrowserSettings(simulator.services.system);

const tabLock = acquireTabLock();
void tabLock.then((isAcquired) => (isAcquired ? simulator.startSimulation() : undefined));

registerRootComponent(() => (
  <RuntimeProvider runtime={simulator.runtime}>
    <SimulatorPage simulator={simulator} tabLock={tabLock} />
  </RuntimeProvider>
));
