import type { RuntimeCore } from '@/lib/runtime/createRuntimeCore';

export class EntitlementManager {
  constructor(private readonly core: RuntimeCore) {}
  startUpdates(): void {}
}
