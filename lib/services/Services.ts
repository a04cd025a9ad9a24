import type { BillingService } from '@/lib/billing/BillingService';
import type { BleTransport } from '@/lib/bluetooth/BleTransport';
import type { Database } from '@/lib/db/Database';
import type { HealthExporter } from '@/lib/export/HealthExporter';
import type { SocialUploader } from '@/lib/export/SocialUploader';
import type { FilePicker } from '@/lib/files/FilePicker';
import type { FileSharer } from '@/lib/files/FileSharer';
import type { LiveStatus } from '@/lib/live-status/LiveStatus';

import type { Clock } from './Clock';
import type { SystemService } from './SystemService';
import type { ExternalDisplay, KeyValueStore, NetworkMonitor } from './types';

/** The app's external dependencies, which each entry point injects. */
export interface Services {
  billing: BillingService;
  bluetooth: BleTransport;
  clock: Clock;
  externalDisplay: ExternalDisplay;
  filePicker: FilePicker;
  files: FileSharer;
  health: HealthExporter;
  keyValueStore: KeyValueStore;
  liveStatus: LiveStatus;
  network: NetworkMonitor;
  openDatabase(): Promise<Database>;
  social: SocialUploader | null;
  system: SystemService;
}
