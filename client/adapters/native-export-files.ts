import { Directory, File, Paths } from 'expo-file-system';

import type { ExportFiles } from '@/client/share/export-files';

/** A clip is about 8 MB, and iOS copies it once to move its index to the start of the file. */
const MIN_FREE_BYTES = 50_000_000;

export function createNativeExportFiles(): ExportFiles {
  const directory = new Directory(Paths.cache, 'exports');
  return {
    isStorageFull: () => Paths.availableDiskSpace < MIN_FREE_BYTES,
    createFileUri: (extension) => {
      directory.create({ idempotent: true });
      // Receiving apps can cache a thumbnail by URI, so each export has its own name.
      return new File(directory, `afterflash-${Date.now()}.${extension}`).uri;
    },
    deleteAllFiles: () => {
      if (directory.exists) directory.delete();
    },
  };
}
