import { createStore } from 'zustand/vanilla';

import type { LiveStatus, LiveStatusContent } from '@/lib/live-status/LiveStatus';

interface FakeLiveStatusState {
  /** What the lock screen shows. */
  content: LiveStatusContent | null;
  isRefusing: boolean;
}

export class FakeLiveStatus implements LiveStatus {
  readonly state = createStore<FakeLiveStatusState>(() => ({ content: null, isRefusing: false }));

  async showStatus(content: LiveStatusContent, canStart: boolean): Promise<void> {
    const state = this.state.getState();
    if (state.isRefusing) throw new Error('showStatus was refused because isRefusing is true');
    if (canStart || state.content) this.state.setState({ content });
  }

  async endStatus(): Promise<void> {
    this.state.setState({ content: null });
  }
}
