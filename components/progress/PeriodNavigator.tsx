import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Heading, Text } from '@/components/ui/text';

interface PeriodNavigatorProps {
  title: string;
  caption: string;
  /** Completes the buttons' names, as in "Previous month". */
  periodName: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function PeriodNavigator({
  title,
  caption,
  periodName,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodNavigatorProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <View aria-live="polite" className="shrink grow basis-36">
        <Heading>{title}</Heading>
        <Text variant="muted">{caption}</Text>
      </View>
      <View className="flex-row">
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${periodName}`}
          disabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <IconButton icon={ChevronRight} label={`Next ${periodName}`} disabled={!hasNext} onPress={() => onStep(1)} />
      </View>
    </View>
  );
}
