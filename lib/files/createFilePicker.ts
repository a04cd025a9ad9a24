import type * as ExpoDocumentPicker from 'expo-document-picker';
import type * as ExpoFileSystem from 'expo-file-system';

import type { FilePicker } from './FilePicker';

export function createFilePicker(
  picker: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>,
  { Directory, File, FileMode, Paths }: Pick<typeof ExpoFileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>,
): FilePicker {
  // expo-document-picker copies each file here on both platforms, and never deletes it.
  const copyDirectory = new Directory(Paths.cache, 'DocumentPicker');

  function deleteCopies(): void {
    try {
      if (copyDirectory.exists) copyDirectory.delete();
    } catch (error) {
      console.warn(`Failed to delete ${copyDirectory.uri}`, error);
    }
  }

  // A process that was killed during a restore leaves its copy.
  deleteCopies();
  return {
    async pickFile() {
      try {
        // No type filter, so that a renamed file can be chosen. Unlike a cloud provider's stream, the copy is seekable.
        const { assets } = await picker.getDocumentAsync({ copyToCacheDirectory: true });
        if (!assets) return null;
        const file = new File(assets[0].uri);
        const handle = file.open(FileMode.ReadOnly);
        return {
          byteCount: file.size,
          async readBytes(byteOffset, byteCount) {
            handle.offset = byteOffset;
            return handle.readBytes(byteCount);
          },
          closeFile() {
            handle.close();
            deleteCopies();
          },
        };
      } catch (error) {
        deleteCopies();
        throw error;
      }
    },
  };
}
