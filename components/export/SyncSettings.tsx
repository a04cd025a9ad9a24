import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';
import { useToast } from '@/components/ui/toast';
import { useHealthPermission } from '@/lib/hooks/useExports';
import { useRuntime, useSettings } from '@/lib/hooks/useRuntime';

import { useConnectSocial, useExportAction } from './useExportAction';

const SETTING_FAILURE_MESSAGE = 'Couldn’t change this setting. Free some storage and try again.';

function HealthRows(): ReactElement {
  const { exportQueue, services } = useRuntime();
  const { health } = services;
  const showToast = useToast();
  const isAutoSyncEnabled = useSettings((settings) => settings.autoSync.health);
  const { data: permission, isPending, refetch } = useHealthPermission();

  const requestPermission = (): Promise<string> => health.requestPermission().finally(refetch);
  const permissionAction = useExportAction(requestPermission, `Couldn’t reach ${health.name}. Try again.`);
  const autoSyncAction = useExportAction(async (isEnabled: boolean) => {
    // Automatic attempts never prompt, so the permission is requested here.
    if (isEnabled && permission !== 'granted' && (await requestPermission()) !== 'granted') {
      return showToast(`Allow Stillmile to write workouts in ${health.name} first.`);
    }
    await exportQueue.setAutoSync('health', isEnabled);
  }, SETTING_FAILURE_MESSAGE);

  const openSettings = (): void => health.openSettings();
  const rowProps = {
    granted: { value: 'Allowed', onPress: openSettings },
    denied: {
      value: 'Permission denied',
      description: 'Open its settings and allow Stillmile to write workouts.',
      onPress: openSettings,
    },
    undetermined: { value: 'Allow access', onPress: () => permissionAction.mutate() },
    unavailable: { value: 'Not available', description: 'It isn’t on this phone, or needs an update.' },
  }[permission ?? 'undetermined'];

  return (
    <>
      <ListRow label={health.name} {...(isPending ? { value: 'Checking…' } : rowProps)} />
      {(permission !== 'unavailable' || isAutoSyncEnabled) && (
        <SwitchRow
          label="Save workouts automatically"
          isOn={isAutoSyncEnabled}
          onChange={(isEnabled) => autoSyncAction.mutate(isEnabled)}
        />
      )}
    </>
  );
}

function SocialRows({ name }: { name: string }): ReactElement {
  const { exportQueue } = useRuntime();
  const isConnected = useSettings((settings) => settings.socialConnected);
  const isAutoSyncEnabled = useSettings((settings) => settings.autoSync.social);
  const [isConfirming, setIsConfirming] = useState(false);
  const connectAction = useConnectSocial(name);
  const disconnectAction = useExportAction(
    () => exportQueue.disconnectSocial(),
    `Couldn’t sign out of ${name}. You can remove Stillmile’s access there.`,
  );
  const autoSyncAction = useExportAction(
    (isEnabled: boolean) => exportQueue.setAutoSync('social', isEnabled),
    SETTING_FAILURE_MESSAGE,
  );

  if (!isConnected) {
    return connectAction.isPending ? (
      <ListRow label={name} value="Connecting…" />
    ) : (
      <ListRow label={name} value="Connect" onPress={() => connectAction.mutate()} />
    );
  }
  return (
    <>
      <ListRow label={`Connected to ${name}`}>
        <Button
          variant="link"
          label="Disconnect"
          aria-label={`Disconnect ${name}`}
          onPress={() => setIsConfirming(true)}
        />
      </ListRow>
      <SwitchRow
        label="Upload workouts automatically"
        isOn={isAutoSyncEnabled}
        onChange={(isEnabled) => autoSyncAction.mutate(isEnabled)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={`Disconnect ${name}?`}
          description="Waiting uploads are cancelled. Workouts that you’ve already uploaded stay there."
          confirmLabel="Disconnect"
          onConfirm={() => {
            setIsConfirming(false);
            disconnectAction.mutate();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SyncSettings(): ReactElement {
  const { social } = useRuntime().services;
  return (
    <ListSection
      title="Sync"
      footer={
        social
          ? 'Automatic sync sends new workouts only.'
          : 'To send a workout to another app, open it and tap Share FIT.'
      }
    >
      <HealthRows />
      {social && <SocialRows name={social.name} />}
    </ListSection>
  );
}
