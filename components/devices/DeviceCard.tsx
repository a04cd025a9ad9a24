import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { LIST_ROW_CLASSES, ListRow, ListSection } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import type { DeviceEntry } from '@/lib/bluetooth/listDevices';
import { CAPABILITIES, type Capability } from '@/lib/bluetooth/types';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { ConnectionFailure } from '@/stores/deviceStore';

import { DeviceRow } from './DeviceRow';

const CAPABILITY_LABELS: Record<Capability, string> = {
  speed: 'Speed',
  distance: 'Distance',
  incline: 'Incline',
  energy: 'Calories',
};

const FAILURE_MESSAGES: Record<ConnectionFailure, string> = {
  incompatible:
    'Stillmile can’t use this device. It isn’t a standard Bluetooth (FTMS) treadmill or heart-rate monitor.',
  unreachable: 'Couldn’t connect. Check that it’s on and that no other app is using it, then tap it again.',
};

function CapabilityRows({ capabilities }: { capabilities: Capability[] }): ReactElement {
  const [firstLabel, ...otherLabels] = capabilities.map((capability) => CAPABILITY_LABELS[capability]);
  return (
    <>
      <ListRow label={[firstLabel, ...otherLabels.map((label) => label.toLowerCase())].join(', ')} value="Reported" />
      {CAPABILITIES.filter((capability) => !capabilities.includes(capability)).map((capability) => (
        <ListRow
          key={capability}
          label={CAPABILITY_LABELS[capability]}
          value="Not reported by this treadmill"
          description={capability === 'distance' ? 'Stillmile works it out from speed.' : undefined}
        />
      ))}
    </>
  );
}

export function DeviceCard({ entry }: { entry: DeviceEntry }): ReactElement {
  const { devices } = useRuntime();
  const showToast = useToast();
  const { name, kind, connection, capabilities, failure, isRemembered } = entry;
  const isConnected = connection?.status === 'connected';
  const disconnectLabel = isConnected ? 'Disconnect' : 'Cancel';

  function forgetDevice(): void {
    devices.forgetDevice(entry).catch(() => showToast(`Couldn’t forget ${name}. Free some storage and try again.`));
  }

  return (
    <ListSection>
      <DeviceRow
        entry={entry}
        badge={isRemembered ? 'Remembered' : undefined}
        onPress={connection ? undefined : () => devices.connectDevice(entry)}
      />
      {isConnected && capabilities.length > 0 && <CapabilityRows capabilities={capabilities} />}
      {connection?.isOverdue && (
        <View className={LIST_ROW_CLASSES}>
          <Text variant="muted" className="flex-1">
            No answer yet. Check that it’s on and that no other app or watch is using it.
          </Text>
        </View>
      )}
      {failure && (
        <View className={LIST_ROW_CLASSES}>
          <ErrorText className="flex-1">{FAILURE_MESSAGES[failure]}</ErrorText>
        </View>
      )}
      {(connection || isRemembered) && (
        <View className="flex-row flex-wrap gap-x-3 border-t border-border px-4">
          {connection && (
            <Button
              variant="link"
              label={disconnectLabel}
              aria-label={`${disconnectLabel} ${name}`}
              onPress={() => devices.disconnectDevice(kind)}
            />
          )}
          {isRemembered && (
            <Button
              variant="link"
              className="ml-auto"
              label="Forget"
              aria-label={`Forget ${name}`}
              onPress={forgetDevice}
            />
          )}
        </View>
      )}
    </ListSection>
  );
}
