import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { type DeviceEntry, listDevices } from '@/lib/bluetooth/listDevices';

import { useRuntime } from './useRuntime';

/** Scans while the calling screen is focused. The devices that were remembered when it opened come first. */
export function useDeviceScan(isUnfiltered = false): DeviceEntry[] {
  const { remembered, connections, scanner } = useRuntime().devices;
  const { devices } = useStore(remembered);
  const results = useStore(scanner.state, (state) => state.results);
  const [leadingIds] = useState(() => devices.map(({ id }) => id));
  useFocusEffect(useCallback(() => scanner.requestScan(isUnfiltered), [scanner, isUnfiltered]));
  return listDevices(devices, useStore(connections), results, leadingIds);
}
