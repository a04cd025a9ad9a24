import type { Clock } from '@/lib/services/Clock';
import type { KeyValueStore } from '@/lib/services/types';

export class FakeBilling {
  constructor(
    readonly clock: Clock,
    readonly keyValueStore: KeyValueStore,
  ) {}
}
