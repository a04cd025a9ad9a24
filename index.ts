import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/shell/AppRoot';
import { createRuntime } from '@/lib/runtime/createRuntime';
import type { Services } from '@/lib/services/Services';

declare const services: Services;
const runtime = createRuntime(services);
void runtime.launchApp();

registerRootComponent(() => createElement(AppRoot, { runtime }));
