import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ProGate } from '@/components/billing/ProGate';
import { BackButton } from '@/components/shell/Header';
import { Screen } from '@/components/shell/Screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, ListSection } from '@/components/ui/list';
import { StateMessage } from '@/components/ui/state-message';
import { Heading, Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { METRICS } from '@/lib/activity/metrics';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { canAddLayout, deleteLayout, moveLayout, setDefaultLayout } from '@/lib/layouts/editLayouts';
import { resolveLayouts } from '@/lib/layouts/resolveLayouts';
import { MAX_CUSTOM_LAYOUT_COUNT, type ScreenLayout } from '@/lib/layouts/screenLayout';
import { STANDARD_LAYOUTS } from '@/lib/layouts/standardLayouts';
import type { LayoutState } from '@/stores/layoutStore';

import { ItemActions } from './ItemActions';

const TITLE = 'Workout screens';

function joinMetricLabels({ tiles }: ScreenLayout): string {
  return tiles.map(({ metric }) => METRICS[metric].label).join(', ');
}

function LayoutList(): ReactElement {
  const { layouts } = useRuntime();
  const showToast = useToast();
  const layoutState = useStore(layouts);
  const [layoutToDelete, setLayoutToDelete] = useState<ScreenLayout | null>(null);
  const { customLayouts } = layoutState;
  const [defaultLayout] = resolveLayouts(layoutState, 'pro');

  function saveChange(update: (state: LayoutState) => Partial<LayoutState>): void {
    layouts.saveState(update).catch(() => showToast('Couldn’t save this change. Free some storage and try again.'));
  }

  function renderDefaultControl({ id, name }: ScreenLayout): ReactElement {
    if (id === defaultLayout.id) return <Badge label="Default" />;
    return (
      <Button
        variant="link"
        label="Make default"
        aria-label={`Make default: ${name}`}
        onPress={() => saveChange((state) => setDefaultLayout(state, id))}
      />
    );
  }

  const footer = canAddLayout(layoutState) && (
    <Button className="grow" icon={Plus} label="Add a screen" onPress={() => router.navigate('/layouts/new')} />
  );
  return (
    <Screen title={TITLE} leading={<BackButton />} footer={footer}>
      {customLayouts.length === 0 ? (
        <StateMessage
          icon={LayoutDashboard}
          title="Make your own screen"
          description={`Choose the numbers you see while you run, and how large they are. You can keep ${MAX_CUSTOM_LAYOUT_COUNT} screens.`}
        />
      ) : (
        <View>
          <Heading variant="strong">{`Your screens · ${customLayouts.length} of ${MAX_CUSTOM_LAYOUT_COUNT}`}</Heading>
          <Text variant="muted">
            A workout opens on your default screen. Swipe to see the others.
            {!canAddLayout(layoutState) && ' To add another, delete one first.'}
          </Text>
        </View>
      )}
      {customLayouts.map((layout, index) => (
        <ListSection key={layout.id}>
          <ListRow
            aria-label={`Edit ${layout.name}`}
            label={layout.name}
            description={joinMetricLabels(layout)}
            onPress={() => router.navigate(`/layouts/${layout.id}`)}
          />
          <View className="flex-row flex-wrap items-center border-t border-border pl-4 pr-1">
            {renderDefaultControl(layout)}
            <ItemActions
              itemName={layout.name}
              index={index}
              itemCount={customLayouts.length}
              onMove={(offset) => saveChange((state) => moveLayout(state, layout.id, offset))}
              onDelete={() => setLayoutToDelete(layout)}
            />
          </View>
        </ListSection>
      ))}
      <ListSection title="Built in">
        {STANDARD_LAYOUTS.map((layout, index) => (
          <ListRow key={layout.id} label={layout.name} description={joinMetricLabels(layout)}>
            {index === 0 && renderDefaultControl(layout)}
          </ListRow>
        ))}
      </ListSection>
      {layoutToDelete && (
        <ConfirmDialog
          isDestructive
          title={`Delete ${layoutToDelete.name}?`}
          description="Only this screen is deleted. Your workouts stay as they are."
          confirmLabel="Delete"
          onConfirm={() => {
            saveChange((state) => deleteLayout(state, layoutToDelete.id));
            setLayoutToDelete(null);
          }}
          onCancel={() => setLayoutToDelete(null)}
        />
      )}
    </Screen>
  );
}

export function LayoutListScreen(): ReactElement {
  return (
    <ProGate feature="customLayouts" title={TITLE}>
      <LayoutList />
    </ProGate>
  );
}
