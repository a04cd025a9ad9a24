import type { FileSharer, SharedFile, WriteBytes } from '@/lib/export/FileSharer';

/** Collects each shared file in memory and passes it to `onShare`. */
export class FakeFileSharer implements FileSharer {
  constructor(private readonly onShare: (file: File) => void) {}

  async shareFile(
    { name, mimeType }: SharedFile,
    writeContent: (writeBytes: WriteBytes) => Promise<void> | void,
  ): Promise<void> {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    await writeContent((bytes) => chunks.push(bytes.slice()));
    this.onShare(new File(chunks, name, { type: mimeType }));
  }
}
