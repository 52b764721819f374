import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { createNativeExportFiles } from '@/client/adapters/native-export-files';

test('a file URI is in an existing subdirectory of the cache', () => {
  const fileUri = createNativeExportFiles().createFileUri('mp4');
  expect(fileUri).toMatch(/^file:\/\/\/mock\/cache\/exports\/afterflash-\d+\.mp4$/);
  expect(new File(fileUri).parentDirectory.exists).toBe(true);
});

test('deleteAllFiles deletes exports and no other cached file', () => {
  const exportFiles = createNativeExportFiles();
  const files = [new File(exportFiles.createFileUri('png')), new File(Paths.cache, 'font.ttf')];
  files.forEach((file) => file.create());
  exportFiles.deleteAllFiles();
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});

test('deleteAllFiles succeeds when the directory does not exist', () => {
  const exportFiles = createNativeExportFiles();
  exportFiles.deleteAllFiles();
  expect(exportFiles.deleteAllFiles).not.toThrow();
});

test.each([
  [49_999_999, true],
  [50_000_000, false],
])('with %d free bytes isStorageFull is %s', (freeBytes, expected) => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
  expect(createNativeExportFiles().isStorageFull()).toBe(expected);
});
