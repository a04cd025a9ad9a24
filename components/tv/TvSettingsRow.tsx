import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list';

import { useIsTvConnected } from './hooks';

export function TvSettingsRow(): ReactElement {
  const status = useIsTvConnected() ? 'Connected' : 'Not connected';
  return <ListRow label="TV dashboard" value={status} onPress={() => router.navigate('/tv')} />;
}
