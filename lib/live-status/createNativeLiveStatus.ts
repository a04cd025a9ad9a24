import type { PermissionsAndroid, Platform } from 'react-native';

import type { LiveStatusModule } from '@/modules/live-status';

import type { LiveStatus } from './LiveStatus';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

export function createNativeLiveStatus(
  nativeModule: Pick<LiveStatusModule, 'showStatus' | 'endStatus'>,
  platform: typeof Platform,
  permissions: Pick<typeof PermissionsAndroid, 'request'>,
): LiveStatus {
  let shouldRequestPermission = platform.OS === 'android' && platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
  return {
    async showStatus(content, canStart) {
      // The service starts first: the prompt pauses the activity, and recording must not wait for an answer.
      await nativeModule.showStatus(JSON.stringify(content), canStart);
      if (!canStart || !shouldRequestPermission) return;
      shouldRequestPermission = false;
      permissions
        .request('android.permission.POST_NOTIFICATIONS')
        .catch((error) => console.warn('POST_NOTIFICATIONS request failed', error));
    },
    endStatus: async () => nativeModule.endStatus(),
  };
}
