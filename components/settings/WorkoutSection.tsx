import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { LAPSE_MESSAGE, ProRow } from '@/components/billing/ProGate';
import { ListRow, ListSection, SwitchRow } from '@/components/ui/list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { resolveSettings } from '@/lib/billing/resolveSettings';
import { formatHeartRate, joinQuantity } from '@/lib/format/quantities';
import { useIsUnlocked, useRuntime, useTier } from '@/lib/hooks/useRuntime';
import { parseDecimal } from '@/lib/input/parseDecimal';
import {
  formatLapDistance,
  formatLapDistanceInput,
  LAP_DISTANCE_PRESETS_M,
  parseLapDistance,
} from '@/lib/settings/lapDistance';
import { maxHrSchema } from '@/lib/settings/schemas';
import { LAP_DISTANCE_LIMITS_M } from '@/lib/workout/laps';
import { DEFAULT_ZONE_BOUNDS, MAX_HR_LIMITS } from '@/lib/workout/zones';

import { NumberDialog } from './NumberDialog';
import { useSaveSettings } from './useSaveSettings';

const UNIT_OPTIONS = [
  { value: 'km', label: 'km' },
  { value: 'mi', label: 'mi' },
] as const;

export function WorkoutSection(): ReactElement {
  const { units, maxHr, zoneBounds, lapDistanceM, pausesWithBelt } = resolveSettings(
    useStore(useRuntime().settings),
    useTier(),
  );
  const saveSettings = useSaveSettings();
  const isLapDistanceUnlocked = useIsUnlocked('customLapDistance');
  const [editedField, setEditedField] = useState<'maxHr' | 'lapDistanceM' | null>(null);
  const formatInput = (distanceM: number): string => formatLapDistanceInput(distanceM, units);
  return (
    <ListSection title="Workout">
      <ListRow label="Units">
        <SegmentedControl
          isInline
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => saveSettings({ units: value })}
        />
      </ListRow>
      <ListRow
        label="Maximum heart rate"
        value={joinQuantity(formatHeartRate(maxHr))}
        onPress={() => setEditedField('maxHr')}
      />
      <ProRow
        feature="customZones"
        label="Heart-rate zones"
        value={shallow(zoneBounds, DEFAULT_ZONE_BOUNDS) ? 'Default' : 'Custom'}
        onPress={() => router.navigate('/zones')}
      />
      <ProRow
        feature="customLapDistance"
        label="Lap distance"
        value={formatLapDistance(lapDistanceM)}
        onPress={() => setEditedField('lapDistanceM')}
      />
      <SwitchRow
        label="Pause with the belt"
        description="Pauses when the belt stops, and resumes when it moves."
        isOn={pausesWithBelt}
        onChange={(isOn) => saveSettings({ pausesWithBelt: isOn })}
      />
      {editedField === 'maxHr' && (
        <NumberDialog
          title="Maximum heart rate"
          description="Your zones are percentages of this number. A change applies from your next workout."
          label="Beats per minute"
          hint={`From ${MAX_HR_LIMITS.min} to ${MAX_HR_LIMITS.max}`}
          inputMode="numeric"
          initialText={String(maxHr)}
          parseText={(text) => parseDecimal(text, maxHrSchema)}
          onSave={(value) => saveSettings({ maxHr: value })}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedField === 'lapDistanceM' && (
        <NumberDialog
          title="Lap distance"
          description="A lap ends each time you cover this distance. A change applies from your next workout."
          label={`Distance in ${units === 'km' ? 'kilometres' : 'miles'}`}
          hint={`From ${formatInput(LAP_DISTANCE_LIMITS_M.min)} to ${formatInput(LAP_DISTANCE_LIMITS_M.max)} ${units}`}
          inputMode="decimal"
          initialText={formatInput(lapDistanceM)}
          presets={LAP_DISTANCE_PRESETS_M.map((distanceM) => ({
            value: formatInput(distanceM),
            label: formatLapDistance(distanceM),
          }))}
          parseText={(text) =>
            isLapDistanceUnlocked ? parseLapDistance(text, units, lapDistanceM) : { value: null, error: LAPSE_MESSAGE }
          }
          onSave={(value) => saveSettings({ lapDistanceM: value })}
          onClose={() => setEditedField(null)}
        />
      )}
    </ListSection>
  );
}
