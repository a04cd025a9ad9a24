import type { StoreApi } from 'zustand/vanilla';

import type { SocialUploader, UploadFile, UploadStatus } from '@/lib/export/SocialUploader';
import { ExportError } from '@/lib/export/types';
import type { KeyValueStore } from '@/lib/services/types';

import { createFakeStore } from './createFakeStore';

/**
 * `processing` returns a remote id whose status stays `processing` until the outcome changes.
 * `timeout` stores the upload and never responds, which is the case that could make a duplicate.
 */
export type SocialOutcome = 'accept' | 'processing' | 'error' | 'refuse' | 'timeout';

export interface FakeSocialState {
  outcome: SocialOutcome;
  /** The file name of every call of `upload`, whatever its outcome. */
  uploadRequests: string[];
  /** The service's content: one upload for each idempotency key. */
  uploads: { remoteId: string; idempotencyKey: string; name: string; byteCount: number }[];
}

export class FakeSocial implements SocialUploader {
  readonly name = 'Run Club';
  readonly store: StoreApi<FakeSocialState>;

  constructor(keyValueStore: KeyValueStore) {
    this.store = createFakeStore<FakeSocialState>(keyValueStore, 'fakeSocial', {
      outcome: 'accept',
      uploadRequests: [],
      uploads: [],
    });
  }

  async connect(): Promise<'connected' | 'cancelled'> {
    return this.resolveOutcome() === 'refuse' ? 'cancelled' : 'connected';
  }

  async disconnect(): Promise<void> {}

  async upload({ name, bytes, idempotencyKey }: UploadFile): Promise<string> {
    const { uploadRequests, uploads } = this.store.getState();
    this.store.setState({ uploadRequests: [...uploadRequests, name] });
    const outcome = this.resolveOutcome();
    if (outcome === 'refuse') throw new ExportError('Upload refused');
    let upload = uploads.find((candidate) => candidate.idempotencyKey === idempotencyKey);
    if (!upload) {
      upload = { remoteId: `upload-${uploadRequests.length + 1}`, idempotencyKey, name, byteCount: bytes.length };
      this.store.setState({ uploads: [...uploads, upload] });
    }
    return outcome === 'timeout' ? new Promise(() => undefined) : upload.remoteId;
  }

  async status(id: string): Promise<UploadStatus> {
    const outcome = this.resolveOutcome();
    if (outcome === 'timeout') return new Promise(() => undefined);
    if (outcome === 'refuse') {
      this.store.setState(({ uploads }) => ({ uploads: uploads.filter(({ remoteId }) => remoteId !== id) }));
    }
    if (!this.store.getState().uploads.some(({ remoteId }) => remoteId === id)) return 'refused';
    return outcome === 'processing' ? 'processing' : 'ready';
  }

  private resolveOutcome(): SocialOutcome {
    const { outcome } = this.store.getState();
    if (outcome === 'error') throw new Error('Request failed with HTTP status 503');
    return outcome;
  }
}
