import { router, useFocusEffect } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/button';
import { StateMessage } from '@/components/ui/state-message';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { findStartBlocker, startWorkout } from '@/lib/runtime/startWorkout';
import type { ConnectionState } from '@/stores/deviceStore';

function describeNextStep({ bluetoothState, treadmill }: ConnectionState): string {
  if (bluetoothState === 'poweredOff') return 'Bluetooth is off. Turn it on to connect your treadmill.';
  if (bluetoothState === 'unauthorized') return 'Stillmile isn’t allowed to use Bluetooth. Open Devices to allow it.';
  if (treadmill)
    return `Recording starts as soon as ${treadmill.name} connects. Check that it’s switched on, and keep Stillmile open until then.`;
  return 'Choose your treadmill in Devices. Recording starts when you come back.';
}

/** Waits for a treadmill after Start. Nothing is recorded or counted until the workout begins. */
export function PendingStartView(): ReactElement {
  const runtime = useRuntime();
  const connections = useStore(runtime.devices.connections);
  const isConnected = connections.treadmill?.status === 'connected';
  const startRecording = useCallback(() => {
    if (startWorkout(runtime) === 'startLimit') router.replace('/upgrade');
  }, [runtime]);

  // Only in focus: in Devices the runner may try a neighbour's treadmill before the right one.
  useFocusEffect(
    useCallback(() => {
      // A blocked start leads to Upgrade without the wait.
      if (isConnected || findStartBlocker(runtime)) startRecording();
    }, [isConnected, runtime, startRecording]),
  );

  return (
    <Screen title="New workout" leading={<BackButton />}>
      <StateMessage
        icon={BluetoothSearching}
        title="Waiting for your treadmill"
        description={describeNextStep(connections)}
      >
        <Button label="Open Devices" onPress={() => router.navigate('/devices')} />
        <Button variant="outline" label="Start without a treadmill" onPress={startRecording} />
      </StateMessage>
    </Screen>
  );
}
