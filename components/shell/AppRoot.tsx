import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { memo, type ReactElement } from 'react';

import type { Runtime } from '@/lib/runtime/createRuntime';

import { RuntimeProvider } from './RuntimeProvider';

const routeContext = require.context('../../app', true, /\.tsx$/);

/** Memoised, because ExpoRoot remounts every screen when it renders again. */
export const AppRoot = memo(function AppRoot({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeProvider>
  );
});
