import type { FilePicker } from '@/lib/files/FilePicker';

export function createFakeFilePicker(chooseFile: () => Promise<Blob | null>): FilePicker {
  return {
    async pickFile() {
      const blob = await chooseFile();
      return (
        blob && {
          byteCount: blob.size,
          readBytes: async (byteOffset, byteCount) =>
            new Uint8Array(await blob.slice(byteOffset, byteOffset + byteCount).arrayBuffer()),
          closeFile: () => undefined,
        }
      );
    },
  };
}
