import { DiskFullError, type FileSharer, type SharedFile, type WriteBytes } from '@/lib/files/FileSharer';

/** Collects each shared file in memory and passes it to `onShare`. */
export class FakeFileSharer implements FileSharer {
  /** A file that grows past this size fails with `DiskFullError`. */
  freeByteCount = Infinity;

  constructor(private readonly onShare: (file: File) => void) {}

  async shareFile(
    { name, mimeType }: SharedFile,
    writeContent: (writeBytes: WriteBytes) => Promise<void> | void,
  ): Promise<void> {
    const chunks: Uint8Array<ArrayBuffer>[] = [];
    let byteCount = 0;
    await writeContent((bytes) => {
      byteCount += bytes.length;
      if (byteCount > this.freeByteCount) throw new DiskFullError(name);
      chunks.push(bytes.slice());
    });
    this.onShare(new File(chunks, name, { type: mimeType }));
  }
}
