import { strToU8 } from 'fflate';

import type { FileSharer } from '@/lib/files/FileSharer';

import { formatTrace } from './formatTrace';
import type { LogEntry } from './types';

const LOG_FILE = { name: 'stillmile-connection-log.json', mimeType: 'application/json' };

export function shareConnectionLog(files: FileSharer, entries: readonly LogEntry[]): Promise<void> {
  return files.shareFile(LOG_FILE, (writeBytes) => writeBytes(strToU8(formatTrace(entries))));
}
