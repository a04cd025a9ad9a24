import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { formatCalories, formatDistance, formatDuration, joinQuantity } from '@/lib/format/quantities';

import { FieldSelector, FieldSlider, FieldSwitch, type PanelProps } from './controls';
import { createReading } from '../simulator/SimulatedDevices';
import { type SimulatorState, ZERO_COUNTERS } from '../simulator/simulatorStore';

function formatReadout(state: SimulatorState): string {
  const { distanceM, elapsedSec, kcal } = state.counters;
  const distance = formatDistance(createReading(state).distanceM ?? distanceM, 'km');
  return [distance, formatDuration(elapsedSec), formatCalories(kcal)].map(joinQuantity).join(' · ');
}

export function ConsolePanel({ simulator }: PanelProps): ReactElement {
  const readout = useStore(simulator.store, formatReadout);
  return (
    <ListSection title="Treadmill console and chest strap">
      <View className="flex-row items-center gap-3 px-4 py-1">
        <Text testID="console-readout" variant="strong" isTabular className="flex-1">
          {readout}
        </Text>
        <Button
          variant="link"
          label="Reset"
          aria-label="Reset the console"
          onPress={() => simulator.store.setState({ counters: ZERO_COUNTERS })}
        />
      </View>
      <FieldSlider simulator={simulator} field="speedKmh" label="Belt speed" unit="km/h" min={0} max={22} step={0.1} />
      <FieldSlider
        simulator={simulator}
        field="inclinePct"
        label="Belt incline"
        unit="%"
        min={-3}
        max={15}
        step={0.5}
      />
      <FieldSlider simulator={simulator} field="hr" label="Runner’s heart rate" unit="bpm" min={0} max={220} step={1} />
    </ListSection>
  );
}

export function ConnectionPanel({ simulator }: PanelProps): ReactElement {
  return (
    <ListSection title="Connections" footer="Switch a device off to drop it, and on to let the app reconnect.">
      <FieldSwitch simulator={simulator} field="isTreadmillInRange" label="Treadmill in range" />
      <FieldSwitch simulator={simulator} field="isMonitorInRange" label="Chest strap in range" />
      <FieldSwitch
        simulator={simulator}
        field="isSecondTreadmillInRange"
        label="Second treadmill in range"
        description="Runs at 8 km/h"
      />
      <FieldSwitch
        simulator={simulator}
        field="isUnadvertisedTreadmillInRange"
        label="Walking pad in range"
        description="Only an unfiltered scan finds it"
      />
      <FieldSelector
        simulator={simulator}
        field="bluetoothState"
        label="Bluetooth"
        options={[
          { value: 'poweredOn', label: 'On' },
          { value: 'poweredOff', label: 'Off' },
          { value: 'unauthorized', label: 'Permission denied' },
        ]}
      />
    </ListSection>
  );
}

export function TreadmillModelPanel({ simulator }: PanelProps): ReactElement {
  return (
    <ListSection
      title="Treadmill model"
      footer="The app remembers what a treadmill has reported. Forget it in Devices to meet it as a new model."
    >
      <FieldSelector
        simulator={simulator}
        field="treadmillProfile"
        label="Packets carry"
        options={[
          { value: 'full', label: 'Every field' },
          { value: 'coarseDistance', label: 'Distance in 100 m steps' },
          { value: 'noIncline', label: 'No incline' },
          { value: 'speedOnly', label: 'Speed only' },
        ]}
      />
      <FieldSelector
        simulator={simulator}
        field="featureBits"
        label="Feature bytes claim"
        options={[
          { value: 'accurate', label: 'Same fields' },
          { value: 'all', label: 'All' },
          { value: 'none', label: 'None' },
        ]}
      />
    </ListSection>
  );
}
