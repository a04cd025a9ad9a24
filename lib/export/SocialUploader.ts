import type { FitFile } from './fitFile';

export interface UploadFile extends FitFile {
  /** Pass it to a service that deduplicates uploads: it covers a lost response, and a workout restored from a backup. */
  idempotencyKey: string;
}

/** `refused`: the service holds no activity for this id and never will. */
export type UploadStatus = 'processing' | 'ready' | 'refused';

export interface SocialUploader {
  /** The service's name as runners know it. */
  readonly name: string;
  /** Signs the runner in. */
  connect(): Promise<'connected' | 'cancelled'>;
  /** Deletes the stored credentials. */
  disconnect(): Promise<void>;
  /** Resolves to the remote id. Never prompts, and rejects with `ExportError('Upload refused')` on a refusal. */
  upload(fitFile: UploadFile): Promise<string>;
  status(id: string): Promise<UploadStatus>;
}
