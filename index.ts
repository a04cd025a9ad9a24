import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { AppRoot } from '@/components/shell/AppRoot';
import { TvRoot } from '@/components/tv/TvRoot';
import { createRuntime } from '@/lib/runtime/createRuntime';
import { TV_COMPONENT_NAME } from '@/lib/services/createExternalDisplay';
import { createProductionServices } from '@/lib/services/createProductionServices';

const runtime = createRuntime(createProductionServices());
void runtime.launchApp();

function PhoneSurface(): ReactElement {
  return createElement(AppRoot, { runtime });
}

function TvSurface(): ReactElement {
  return createElement(TvRoot, { runtime });
}

registerRootComponent(PhoneSurface);
AppRegistry.registerComponent(TV_COMPONENT_NAME, () => TvSurface);
