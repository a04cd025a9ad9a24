import FilePlay from 'lucide-react-native/icons/file-play';
import { type ChangeEvent, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ListSection } from '@/components/ui/list';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { formatDuration } from '@/lib/format/quantities';

import { type PanelProps, PanelRow } from './controls';

export function TraceFilePanel({ simulator }: PanelProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    // Choosing the same file again must fire another change event.
    target.value = '';
    if (file) simulator.playTrace(file).catch((error: Error) => setErrorMessage(`${file.name}: ${error.message}`));
  }

  return (
    <ListSection title="Trace" footer="A trace plays at the clock rate and ends in History. test/traces has examples.">
      <PanelRow>
        <input ref={inputRef} type="file" accept=".json" hidden onChange={handleFileChange} />
        <Button variant="outline" icon={FilePlay} label="Play a trace file" onPress={() => inputRef.current?.click()} />
        {errorMessage !== null && (
          <Text role="alert" variant="error">
            {errorMessage}
          </Text>
        )}
      </PanelRow>
    </ListSection>
  );
}

export function TracePlaybackPanel({ simulator }: PanelProps): ReactNode {
  const { playback, time } = useStore(simulator.store);
  if (!playback || !time) return null;
  const positionMs = time.monotonicMs - playback.originMs;
  return (
    <View className="gap-2 border-b border-border p-4">
      <Text variant="strong">Playing {playback.fileName}</Text>
      <Progress label="Trace position" fraction={positionMs / Math.max(playback.durationMs, 1)} />
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="muted" isTabular>
          {formatDuration(positionMs / 1000).value} of {formatDuration(playback.durationMs / 1000).value}
        </Text>
        <Button label="Skip to the end" isBusy={playback.isSkipping} onPress={() => simulator.skipTrace()} />
      </View>
    </View>
  );
}
