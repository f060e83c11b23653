/** `name` includes the extension and contains none of `/ \ # ? % :`. */
export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type FileSharer = {
  /** Opens the system share sheet. Resolves also if the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
};
