import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { RuntimeContext } from '@/lib/hooks/useRuntime';
import type { Runtime } from '@/lib/runtime/createRuntime';

/** The phone and the TV are separate React trees over one runtime. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
