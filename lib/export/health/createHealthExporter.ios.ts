import { openURL } from 'expo-linking';
import healthKit from 'react-native-health';

import type { HealthExporter } from '../HealthExporter';
import { createAppleHealthExporter } from './createAppleHealthExporter';

export function createHealthExporter(): HealthExporter {
  return createAppleHealthExporter(healthKit, openURL);
}
