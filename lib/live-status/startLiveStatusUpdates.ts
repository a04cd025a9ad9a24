import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

export function startLiveStatusUpdates(core: RuntimeCore): void {}
