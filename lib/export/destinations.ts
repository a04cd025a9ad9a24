import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

import type { ExportDestination, SyncDestination } from './types';

export function isDestinationConnected({ services, settings }: RuntimeCore, destination: ExportDestination): boolean {
  return destination !== 'social' || (services.social !== null && settings.getState().socialConnected);
}

/** Only the social service needs the network. */
export function isDestinationReachable(core: RuntimeCore, destination: ExportDestination): boolean {
  return (
    isDestinationConnected(core, destination) && (destination !== 'social' || core.services.network.getState().isOnline)
  );
}

export function isAutoSyncEnabled(core: RuntimeCore, destination: SyncDestination): boolean {
  return isDestinationConnected(core, destination) && core.settings.getState().autoSync[destination];
}
