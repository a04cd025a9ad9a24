import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import type { DeviceKind } from '@/lib/bluetooth/types';
import { useRuntime } from '@/lib/hooks/useRuntime';

/** A step with a `kind` is done once a device of that kind is remembered. */
const STEPS: { kind?: DeviceKind; title: string; description: string }[] = [
  {
    kind: 'treadmill',
    title: 'Connect your treadmill',
    description: 'Stillmile only reads it, and never changes its speed or incline.',
  },
  { kind: 'hr', title: 'Add a heart-rate monitor', description: 'Optional. It shows your zones as you run.' },
  { title: 'Start and run', description: 'Your workout is saved on this phone as you go.' },
];

export function FirstWorkoutGuide(): ReactElement {
  const { devices } = useStore(useRuntime().devices.remembered);
  return (
    <Card className="gap-4">
      <Heading>Your first workout</Heading>
      {STEPS.map(({ kind, title, description }, index) => {
        const isDone = devices.some((device) => device.kind === kind);
        return (
          <View
            key={title}
            accessible
            role="group"
            aria-label={`${title}${isDone ? ', done' : ''}. ${description}`}
            className="flex-row gap-3"
          >
            <View
              className={`h-8 w-8 items-center justify-center rounded-full ${isDone ? 'bg-success' : 'bg-primary'}`}
            >
              {isDone ? (
                <Icon as={Check} color="zoneForeground" size={18} />
              ) : (
                <Text allowFontScaling={false} className="text-[14px] font-bold leading-[20px] text-primary-foreground">
                  {index + 1}
                </Text>
              )}
            </View>
            <View className="flex-1">
              <Text variant="strong">{title}</Text>
              <Text variant="muted">{description}</Text>
            </View>
          </View>
        );
      })}
      <Button variant="outline" icon={Bluetooth} label="Find my devices" onPress={() => router.navigate('/devices')} />
    </Card>
  );
}
