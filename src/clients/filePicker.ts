/** The content is loaded by `readBytes` only, so that callers can check `sizeBytes` first. */
export type PickedFile = { name: string; sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type FilePicker = {
  /** Accepts any file type. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
};
