import { type ReactElement, useState } from 'react';

import { ProRow } from '@/components/billing/ProGate';
import { useIsUnlocked } from '@/lib/hooks/useRuntime';

import { BackgroundPicker } from './BackgroundPicker';
import { useBackground } from './useBackground';

export function BackgroundRow(): ReactElement {
  const background = useBackground();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isUnlocked = useIsUnlocked('backgrounds');
  if (isPickerOpen && !isUnlocked) setIsPickerOpen(false);
  return (
    <>
      <ProRow
        feature="backgrounds"
        label="Background"
        value={background?.name ?? 'None'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <BackgroundPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
