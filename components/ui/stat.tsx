import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MISSING_VALUE, type Quantity } from '@/lib/format/quantities';
import { useSystemState } from '@/lib/hooks/useRuntime';

import { Text } from './text';

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

interface StatGridProps {
  stats: { label: string; quantity: Quantity }[];
  size?: 'default' | 'large';
}

/** Three labelled values a row, or fewer when they need the room. */
export function StatGrid({ stats, size = 'default' }: StatGridProps): ReactElement {
  const minWidth = useSystemState(({ fontScale }) => (fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%'));
  return (
    <View className="-mr-2 flex-row flex-wrap gap-y-3">
      {stats.map(({ label, quantity: { value, unit, spoken } }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${spoken}`}
          className="max-w-full pr-2"
          style={{ minWidth }}
        >
          <Text isTabular className={size === 'large' ? 'text-2xl font-bold' : 'text-lg font-bold'}>
            {value}
            {value !== MISSING_VALUE && unit !== '' && (
              <Text variant="caption" className="font-normal">{` ${unit}`}</Text>
            )}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
