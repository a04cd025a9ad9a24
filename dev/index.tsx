import '@expo/metro-runtime';

import { AppRoot } from '@/components/shell/AppRoot';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { Simulator } from './simulator/Simulator';

const simulator = new Simulator();
// Browser tests drive the stand-ins through this handle.
Object.assign(window, { simulator });
void simulator.startSimulation();

registerRootComponent(() => (
  <View className="flex-1">
    <AppRoot runtime={simulator.runtime} />
  </View>
));
