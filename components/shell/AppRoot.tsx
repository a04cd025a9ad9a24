import '../../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Runtime } from '@/lib/runtime/createRuntime';

import { RuntimeProvider } from './RuntimeProvider';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function AppRoot({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
}
