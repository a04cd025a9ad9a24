import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describeRemainingStarts } from '@/lib/billing/messages';
import { FREE_STARTS_PER_WEEK } from '@/lib/billing/startLimit';
import { useRemainingStarts } from '@/lib/hooks/useBilling';

import { openUpgrade } from './ProGate';

export function FreeStartsRow(): ReactElement | null {
  const remainingCount = useRemainingStarts();
  if (remainingCount === Infinity) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text className="text-sm font-semibold">{describeRemainingStarts(remainingCount)}</Text>
        <Text variant="muted">
          {remainingCount < FREE_STARTS_PER_WEEK ? `Back to ${FREE_STARTS_PER_WEEK} on Monday` : 'Resets every Monday'}
        </Text>
      </View>
      <Button variant="link" label="Upgrade" onPress={openUpgrade} />
    </View>
  );
}
