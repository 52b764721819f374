import type { ExportFiles } from '@/client/share/export-files';

import type { CaptureOutcome } from './fake-capture-view';

export interface FakeExportFiles extends ExportFiles {
  /** The URIs that were created and not deleted. */
  fileUris: Set<string>;
}

export function createFakeExportFiles(getOutcome: () => CaptureOutcome): FakeExportFiles {
  const fileUris = new Set<string>();
  return {
    fileUris,
    isStorageFull: () => getOutcome() === 'storage-full',
    createFileUri: (extension) => {
      const fileUri = `file:///exports/afterflash.${extension}`;
      fileUris.add(fileUri);
      return fileUri;
    },
    deleteAllFiles: () => fileUris.clear(),
  };
}
