import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View className="max-w-full rounded-full bg-muted px-2.5 py-0.5">
      <Text className="text-xs font-semibold">{label}</Text>
    </View>
  );
}
