import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useSaveSettings } from '@/components/settings/useSaveSettings';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSystemState } from '@/lib/hooks/useRuntime';
import { type Background, BACKGROUNDS } from '@/lib/theme/backgrounds';

import { AnimatedGradient } from './AnimatedGradient';
import { useBackground } from './useBackground';

/** A background with a gradient for each zone shows zones 1 to 5 side by side. */
function BackgroundPreview({ background: { gradients } }: { background: Background }): ReactElement {
  return (
    <View className="h-14 flex-row">
      {(gradients.length > 1 ? gradients.slice(1) : gradients).map((gradient, index) => (
        <View key={index} className="flex-1">
          <AnimatedGradient gradient={gradient} />
        </View>
      ))}
    </View>
  );
}

interface BackgroundOptionProps {
  background: Background | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

function BackgroundOption({ background, isSelected, onSelect }: BackgroundOptionProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={`overflow-hidden rounded-lg border active:opacity-70 ${isSelected ? 'border-accent-text' : 'border-border'}`}
    >
      {background && <BackgroundPreview background={background} />}
      <View className="min-h-12 flex-row items-center gap-3 px-3 py-2">
        <View className="flex-1">
          <Text variant="strong">{background?.name ?? 'None'}</Text>
          {background && <Text variant="muted">{background.description}</Text>}
        </View>
        <Icon as={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'input'} size={24} />
      </View>
    </Pressable>
  );
}

export function BackgroundPicker({ onClose }: { onClose: () => void }): ReactElement {
  const selectedBackground = useBackground();
  const saveSettings = useSaveSettings();
  const isReducedMotionEnabled = useSystemState((state) => state.isReducedMotionEnabled);
  const motionNote = isReducedMotionEnabled ? ' It stays still while your phone is set to reduce motion.' : '';
  return (
    <Dialog
      title="Background"
      description={`Shown behind your numbers during a workout.${motionNote}`}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Background" className="gap-3">
        {[undefined, ...BACKGROUNDS].map((background) => (
          <BackgroundOption
            key={background?.id ?? 'none'}
            background={background}
            isSelected={background === selectedBackground}
            onSelect={() => saveSettings({ backgroundAnim: background?.id ?? null })}
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} />
    </Dialog>
  );
}
