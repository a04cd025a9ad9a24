import * as healthConnect from 'react-native-health-connect';

import type { HealthExporter } from '../HealthExporter';
import { createHealthConnectExporter } from './createHealthConnectExporter';

export function createHealthExporter(): HealthExporter {
  return createHealthConnectExporter(healthConnect);
}
