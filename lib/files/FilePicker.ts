export interface PickedFile {
  byteCount: number;
  /** Returns fewer bytes only at the end of the file. */
  readBytes(byteOffset: number, byteCount: number): Promise<Uint8Array>;
  closeFile(): void;
}

export interface FilePicker {
  /** Resolves null if the runner dismisses the picker. The caller closes the file. */
  pickFile(): Promise<PickedFile | null>;
}
