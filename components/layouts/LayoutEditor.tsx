import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { ProSaveButton } from '@/components/billing/ProGate';
import { DiscardChangesGuard } from '@/components/shell/DiscardChanges';
import { BackButton, navigateBack } from '@/components/shell/Header';
import { CONTENT_WIDTH_CLASSES, Screen } from '@/components/shell/Screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useToast } from '@/components/ui/toast';
import { useMeasuredSize } from '@/lib/hooks/useMeasuredSize';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { upsertLayout, validateLayout } from '@/lib/layouts/editLayouts';
import type { ScreenLayout } from '@/lib/layouts/screenLayout';
import { mergeClasses } from '@/lib/theme/mergeClasses';

import { LayoutPreview, type PreviewMode } from './LayoutPreview';
import { TileListEditor } from './TileListEditor';

const ORIENTATION_OPTIONS = (['Portrait', 'Landscape'] as const).map((mode) => ({ value: mode, label: mode }));
const MIN_TWO_COLUMN_WIDTH_DP = 540;

export function LayoutEditor({ title, initialLayout }: { title: string; initialLayout: ScreenLayout }): ReactElement {
  const { layouts, services } = useRuntime();
  const showToast = useToast();
  const [size, handleLayout] = useMeasuredSize();
  const scrollRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState(initialLayout);
  const [previewMode, setPreviewMode] = useState<PreviewMode>(draft.forTv ? 'TV' : 'Portrait');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { layout, errors } = validateLayout(draft, useStore(layouts));
  const save = useMutation({
    mutationFn: (validLayout: ScreenLayout) => layouts.saveState((state) => upsertLayout(state, validLayout)),
    onError: () => showToast('Couldn’t save this screen. Free some storage and try again.'),
  });

  const hasChanges = !save.isSuccess && JSON.stringify(draft) !== JSON.stringify(initialLayout);
  // Runs after the render that releases the guard.
  useEffect(() => {
    if (save.isSuccess) navigateBack();
  }, [save.isSuccess]);

  function submitDraft(): void {
    if (layout) return save.mutate(layout);
    setHasSubmitted(true);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    services.system.announceMessage(Object.values(errors).join('. '));
  }

  return (
    <Screen
      isScrollable={false}
      title={title}
      leading={<BackButton />}
      footer={
        <ProSaveButton
          feature={draft.forTv ? 'customTvLayout' : 'customLayouts'}
          isBusy={save.isPending || save.isSuccess}
          onPress={submitDraft}
        />
      }
    >
      <View
        className={mergeClasses('flex-1', size && size.width >= MIN_TWO_COLUMN_WIDTH_DP && 'flex-row')}
        onLayout={handleLayout}
      >
        <View className="flex-[3] bg-muted p-3">
          <LayoutPreview tiles={draft.tiles} mode={previewMode} />
        </View>
        <View className="flex-[5]">
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`${CONTENT_WIDTH_CLASSES} gap-4 p-4`}
          >
            {!draft.forTv && (
              <>
                <SegmentedControl
                  label="Preview"
                  options={ORIENTATION_OPTIONS}
                  value={previewMode}
                  onChange={setPreviewMode}
                />
                <TextField
                  label="Name"
                  hint="Such as Intervals or Long run"
                  returnKeyType="done"
                  value={draft.name}
                  error={hasSubmitted ? errors.name : null}
                  onChangeText={(name) => setDraft({ ...draft, name })}
                />
              </>
            )}
            <TileListEditor tiles={draft.tiles} onChange={(tiles) => setDraft({ ...draft, tiles })} />
          </ScrollView>
        </View>
      </View>
      <DiscardChangesGuard hasChanges={hasChanges} />
    </Screen>
  );
}
