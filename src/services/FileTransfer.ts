export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
};

export type FileTransfer = {
  /** Writes a cache file and opens the share sheet. Also resolves when the user dismisses the sheet. */
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to `null` when the user cancels the picker. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the cached copies of shared and picked files. Throws on failure. */
  deleteCachedFiles: () => void;
};
