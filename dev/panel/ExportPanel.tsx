import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { formatCount, formatDistance, formatDuration, joinQuantity } from '@/lib/format/quantities';
import { queryKeys } from '@/lib/hooks/queryKeys';
import type { HealthOutcome } from '@/test/FakeHealth';

import type { PanelProps } from './controls';

const HEALTH_OPTIONS = [
  { value: 'grant', label: 'Grant' },
  { value: 'deny', label: 'Deny' },
  { value: 'timeout', label: 'Time out' },
  { value: 'unavailable', label: 'Missing' },
] as const;

const SOCIAL_OPTIONS = [
  { value: 'accept', label: 'Accept' },
  { value: 'processing', label: 'Processing' },
  { value: 'error', label: 'Error' },
  { value: 'refuse', label: 'Refuse' },
  { value: 'timeout', label: 'Time out' },
] as const;

export function ExportPanel({ simulator }: PanelProps): ReactElement {
  const { health, network, social } = simulator.services;
  const { isOnline } = useStore(network);
  const healthState = useStore(health.store);
  const socialState = useStore(social.store);
  const sessionLines = Object.values(healthState.sessions).map(
    ({ workout }) =>
      `${workout.title} · ${joinQuantity(formatDistance(workout.distanceM, 'km'))} · ${formatDuration(workout.durationSec).value}`,
  );
  const uploadLines = socialState.uploads.map(({ name, byteCount }) => `${name} · ${formatCount(byteCount, 'byte')}`);

  function setHealthOutcome(outcome: HealthOutcome): void {
    health.store.setState({ outcome });
    // On a phone, the return from the system's settings refreshes the permission.
    void simulator.runtime.queryClient.invalidateQueries({ queryKey: queryKeys.healthPermission });
  }

  return (
    <ListSection title="Export destinations">
      <SwitchRow
        label="Offline"
        isOn={!isOnline}
        onChange={(isOffline) => network.setState({ isOnline: !isOffline })}
      />
      <ListRow label="Health store">
        <SegmentedControl
          label="Health store"
          options={HEALTH_OPTIONS}
          value={healthState.outcome}
          onChange={setHealthOutcome}
        />
      </ListRow>
      <ListRow
        label="Health store received"
        value={formatCount(healthState.saveRequests.length, 'request')}
        description={sessionLines.join('\n') || 'Nothing yet'}
      />
      <ListRow label="Health settings opened" value={formatCount(healthState.openSettingsCount, 'time')} />
      <ListRow label="Social service">
        <SegmentedControl
          label="Social service"
          options={SOCIAL_OPTIONS}
          value={socialState.outcome}
          onChange={(outcome) => social.store.setState({ outcome })}
        />
      </ListRow>
      <ListRow
        label="Social service received"
        value={formatCount(socialState.uploadRequests.length, 'request')}
        description={uploadLines.join('\n') || 'Nothing yet'}
      />
    </ListSection>
  );
}
