/** The temporary files that hold exported pictures and clips. */
export interface ExportFiles {
  /** True if the free space is too small for an export. */
  isStorageFull: () => boolean;
  /** Returns an unused `file://` URI in an existing directory. */
  createFileUri: (extension: string) => string;
  deleteAllFiles: () => void;
}
