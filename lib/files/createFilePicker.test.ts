import { createFilePicker } from './createFilePicker';

const COPY_URI = 'cache/DocumentPicker/1234.bin';

let files, isHandleOpen;

class Directory {
  constructor(...segments) {
    this.uri = segments.join('/');
  }
  listUris() {
    return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.listUris().length > 0;
  }
  delete() {
    this.listUris().forEach((uri) => files.delete(uri));
  }
}

/** As in expo-file-system, a read advances `offset` and is short at the end of the file. */
class File {
  constructor(uri) {
    this.bytes = files.get(uri);
    this.size = this.bytes.length;
  }
  open() {
    isHandleOpen = true;
    const handle = {
      offset: 0,
      readBytes: (byteCount) => this.bytes.slice(handle.offset, (handle.offset += byteCount)),
      close: () => (isHandleOpen = false),
    };
    return handle;
  }
}

const createPicker = (getDocumentAsync) =>
  createFilePicker({ getDocumentAsync }, { Directory, File, FileMode: { ReadOnly: 'r' }, Paths: { cache: 'cache' } });

beforeEach(() => {
  files = new Map([['cache/shares/run.fit', Uint8Array.of(0)]]);
});

afterEach(() => expect([...files.keys()]).toEqual(['cache/shares/run.fit']));

test('reads the copy at any offset and deletes it on close', async () => {
  const file = await createPicker(async () => {
    files.set(COPY_URI, Uint8Array.of(1, 2, 3, 4));
    return { canceled: false, assets: [{ uri: COPY_URI }] };
  }).pickFile();
  expect([file.byteCount, ...(await file.readBytes(2, 32)), ...(await file.readBytes(0, 1))]).toEqual([4, 3, 4, 1]);
  file.closeFile();
  expect(isHandleOpen).toBe(false);
});

test('deletes the copy of a killed process, and resolves null on cancellation', async () => {
  files.set(COPY_URI, Uint8Array.of(1));
  expect(await createPicker(async () => ({ canceled: true, assets: null })).pickFile()).toBeNull();
});

test('deletes a partial copy when the picker fails', async () => {
  const picker = createPicker(async () => {
    files.set(COPY_URI, Uint8Array.of(1));
    throw new Error('ENOSPC');
  });
  await expect(picker.pickFile()).rejects.toThrow('ENOSPC');
});
