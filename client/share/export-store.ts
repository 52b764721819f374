import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/client/app-lifecycle';
import { createShareUrl, type ShareLink } from '@/domain/share/share-link';

import { CLIP_FRAME_COUNT, CLIP_FRAME_INTERVAL_MS, type CaptureHandle } from './capture-handle';
import type { ExportFiles } from './export-files';
import type { SystemShare } from './system-share';

const MIME_TYPE_BY_EXTENSION = { png: 'image/png', mp4: 'video/mp4' };

type FileExtension = keyof typeof MIME_TYPE_BY_EXTENSION;
type FileWriter = (fileUri: string, signal: AbortSignal) => Promise<void>;

/** `progress` is a fraction from 0 to 1. */
export type ExportStatus =
  | { type: 'idle' }
  | { type: 'capturing-picture' }
  | { type: 'recording'; progress: number }
  | { type: 'storage-full' }
  | { type: 'failed' };

/** The actions report failure in `status`. While a picture or clip is being written, the share actions do nothing. */
interface ExportState {
  status: ExportStatus;
  sharePicture: (handle: CaptureHandle) => Promise<void>;
  /** `onFrame` must set the scene's clock to `elapsedMs` after the start of the clip. */
  shareClip: (handle: CaptureHandle, onFrame: (elapsedMs: number) => void) => Promise<void>;
  shareLink: (link: ShareLink) => Promise<void>;
  /** Discards the export in progress, or clears the error of the previous one. */
  cancelExport: () => void;
}

export type ExportStore = StoreApi<ExportState>;

interface ExportStoreDependencies {
  systemShare: SystemShare;
  exportFiles: ExportFiles;
  appLifecycle: AppLifecycle;
  /** The origin of shared links. */
  publicUrl: string;
}

export function isExportInProgress(status: ExportStatus): boolean {
  return status.type === 'capturing-picture' || status.type === 'recording';
}

/**
 * A shared file is deleted at the next export or launch, not after sharing, because on Android the
 * receiving app can still be reading it when shareFile resolves.
 */
export function createExportStore(dependencies: ExportStoreDependencies): ExportStore {
  const { systemShare, exportFiles, appLifecycle, publicUrl } = dependencies;
  const store = createStore<ExportState>(() => ({
    status: { type: 'idle' },
    sharePicture,
    shareClip,
    shareLink,
    cancelExport,
  }));
  const setStatus = (status: ExportStatus): void => store.setState({ status });
  const isBusy = (): boolean => isExportInProgress(store.getState().status);
  let abortController: AbortController | undefined;

  function discardExport(status: ExportStatus): void {
    setStatus(status);
    exportFiles.deleteAllFiles();
  }

  async function exportFile(extension: FileExtension, writeFile: FileWriter): Promise<void> {
    // Android's recorder crashes on a write error, so free space is checked first.
    if (exportFiles.isStorageFull()) return discardExport({ type: 'storage-full' });
    abortController = new AbortController();
    const { signal } = abortController;
    try {
      exportFiles.deleteAllFiles();
      const uri = exportFiles.createFileUri(extension);
      await writeFile(uri, signal);
      if (signal.aborted) return discardExport({ type: 'idle' });
      setStatus({ type: 'idle' });
      await systemShare.shareFile({ uri, mimeType: MIME_TYPE_BY_EXTENSION[extension] });
    } catch {
      if (signal.aborted) discardExport({ type: 'idle' });
      else discardExport({ type: exportFiles.isStorageFull() ? 'storage-full' : 'failed' });
    }
  }

  async function sharePicture(handle: CaptureHandle): Promise<void> {
    if (isBusy()) return;
    setStatus({ type: 'capturing-picture' });
    await exportFile('png', handle.capturePicture);
  }

  async function shareClip(handle: CaptureHandle, onFrame: (elapsedMs: number) => void): Promise<void> {
    if (isBusy()) return;
    const showFrame = (frameIndex: number): void => {
      onFrame(frameIndex * CLIP_FRAME_INTERVAL_MS);
      setStatus({ type: 'recording', progress: frameIndex / CLIP_FRAME_COUNT });
    };
    setStatus({ type: 'recording', progress: 0 });
    await exportFile('mp4', (fileUri, signal) => handle.recordClip({ fileUri, signal, onFrame: showFrame }));
  }

  async function shareLink(link: ShareLink): Promise<void> {
    if (isBusy()) return;
    setStatus({ type: 'idle' });
    await systemShare.shareUrl(createShareUrl(publicUrl, link)).catch(() => setStatus({ type: 'failed' }));
  }

  function cancelExport(): void {
    if (isBusy()) abortController?.abort();
    else setStatus({ type: 'idle' });
  }

  exportFiles.deleteAllFiles();
  appLifecycle.onForegroundChange((isInForeground) => {
    if (!isInForeground) cancelExport();
  });
  return store;
}
