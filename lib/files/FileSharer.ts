export interface SharedFile {
  name: string;
  mimeType: string;
}

export type WriteBytes = (bytes: Uint8Array) => void;

export class DiskFullError extends Error {
  constructor(fileName: string, options?: ErrorOptions) {
    super(`Not enough disk space to write "${fileName}"`, options);
  }
}

export interface FileSharer {
  /**
   * Streams a temporary file through `writeContent`, then opens the share sheet.
   * If `writeContent` or a write throws, the partial file is deleted and the promise rejects,
   * with `DiskFullError` if storage ran out.
   */
  shareFile(file: SharedFile, writeContent: (writeBytes: WriteBytes) => Promise<void> | void): Promise<void>;
}
