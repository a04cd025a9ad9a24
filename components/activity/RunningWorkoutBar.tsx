import { router } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatStatusLine } from '@/lib/activity/statusText';
import { useLiveState, useUnits } from '@/lib/hooks/useRuntime';
import { useWorkoutStatus } from '@/lib/hooks/useWorkoutStatus';

export function RunningWorkoutBar(): ReactElement | null {
  const units = useUnits();
  const status = useWorkoutStatus();
  const line = useLiveState(
    useShallow(({ workout }) => workout && status && formatStatusLine(status.statusText, workout, units)),
  );
  if (!status || !line) return null;
  const { isWarning } = status;
  return (
    <Pressable
      role="button"
      aria-label={`Open workout. ${line.spoken}`}
      className={`min-h-12 flex-row items-center gap-3 border-t border-background px-4 py-1 active:opacity-80 ${isWarning ? 'bg-warning' : 'bg-primary'}`}
      onPress={() => router.navigate('/activity')}
    >
      <Text
        isTabular
        className={`flex-1 font-bold leading-5 ${isWarning ? 'text-warning-foreground' : 'text-primary-foreground'}`}
      >
        {line.text}
      </Text>
      <Icon as={ChevronUp} color={isWarning ? 'warningForeground' : 'primaryForeground'} />
    </Pressable>
  );
}
