export type BackupErrorCode = 'unreadable' | 'empty' | 'zip' | 'foreign' | 'newer' | 'tooLarge' | 'damaged';

/** A refused file. Restore throws it only before its first write. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
