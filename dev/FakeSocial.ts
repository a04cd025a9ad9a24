import type { KeyValueStore } from '@/lib/services/types';

export class FakeSocial {
  constructor(readonly keyValueStore: KeyValueStore) {}
}
