import { describe, expect, test, vi } from 'vitest';

import { createExportStore } from '@/client/share/export-store';
import { createFakeExportFiles } from '@/dev/fakes/fake-export-files';
import { createFakeSystemShare } from '@/dev/fakes/fake-system-share';
import { createFakeAppLifecycle } from '@/test/support/fake-app-lifecycle';

const LINK = { camera: { lat: 32.3, lon: -90.2, zoom: 8 }, timeMs: 1000 };
const PICTURE_URI = 'file:///exports/afterflash.png';
const CLIP_URI = 'file:///exports/afterflash.mp4';

function createFixture({ existingFileUris = [] } = {}) {
  const getOutcome = vi.fn(() => 'success');
  const onShare = vi.fn();
  const appLifecycle = createFakeAppLifecycle();
  const exportFiles = createFakeExportFiles(getOutcome);
  existingFileUris.forEach((uri) => exportFiles.fileUris.add(uri));
  const store = createExportStore({
    systemShare: createFakeSystemShare(onShare),
    exportFiles,
    appLifecycle,
    publicUrl: 'https://afterflash.example',
  });
  const { sharePicture, shareClip, shareLink, cancelExport } = store.getState();

  /** Starts a recording that stays in progress until the test calls `finishRecording` or `failRecording`. */
  function startClip(onFrame = () => {}) {
    let recorder;
    const recordClip = (options) =>
      new Promise((resolve, reject) => (recorder = { options, resolve, reject }));
    const completion = shareClip({ recordClip }, onFrame);
    return {
      recorderOptions: recorder?.options,
      finishRecording: () => {
        recorder.resolve();
        return completion;
      },
      failRecording: () => {
        recorder.reject(new Error('The recorder stopped'));
        return completion;
      },
    };
  }

  return {
    getOutcome,
    onShare,
    appLifecycle,
    startClip,
    shareLink,
    cancelExport,
    sharePicture: (capturePicture = async () => {}) => sharePicture({ capturePicture }),
    getStatus: () => store.getState().status,
    getFileUris: () => [...exportFiles.fileUris],
  };
}

describe('sharing', () => {
  test('a link is shared as a URL under publicUrl', async () => {
    const { shareLink, onShare } = createFixture();
    await shareLink(LINK);
    expect(onShare).toHaveBeenCalledExactlyOnceWith({
      type: 'link',
      url: 'https://afterflash.example/storm?lat=32.3&lon=-90.2&zoom=8&t=1000',
    });
  });

  test('a picture is shared as a PNG file', async () => {
    const { sharePicture, onShare } = createFixture();
    await sharePicture();
    expect(onShare).toHaveBeenCalledExactlyOnceWith({
      type: 'file',
      uri: PICTURE_URI,
      mimeType: 'image/png',
    });
  });

  test('a clip is shared as an MP4 file', async () => {
    const { startClip, onShare } = createFixture();
    await startClip().finishRecording();
    expect(onShare).toHaveBeenCalledExactlyOnceWith({ type: 'file', uri: CLIP_URI, mimeType: 'video/mp4' });
  });

  test('the status is capturing-picture until the picture is written', async () => {
    const { sharePicture, getStatus } = createFixture();
    const completion = sharePicture();
    expect(getStatus()).toEqual({ type: 'capturing-picture' });
    await completion;
    expect(getStatus()).toEqual({ type: 'idle' });
  });

  test('the frame index sets the elapsed time and the progress', () => {
    const { startClip, getStatus } = createFixture();
    const onFrame = vi.fn();
    startClip(onFrame).recorderOptions.onFrame(150);
    expect(onFrame).toHaveBeenCalledExactlyOnceWith(6000);
    expect(getStatus()).toEqual({ type: 'recording', progress: 0.4 });
  });

  test('other share actions do nothing during a recording', async () => {
    const { startClip, sharePicture, shareLink, onShare } = createFixture();
    startClip();
    await sharePicture();
    await shareLink(LINK);
    expect(startClip().recorderOptions).toBeUndefined();
    expect(onShare).not.toHaveBeenCalled();
  });
});

describe.each([
  ['cancelling', ({ cancelExport }) => cancelExport()],
  ['entering the background', ({ appLifecycle }) => appLifecycle.setForeground(false)],
])('%s', (_name, interruptExport) => {
  test('aborts the recorder', () => {
    const fixture = createFixture();
    const clip = fixture.startClip();
    interruptExport(fixture);
    expect(clip.recorderOptions.signal.aborted).toBe(true);
  });

  test.each(['failRecording', 'finishRecording'])('discards the clip after %s', async (methodName) => {
    const fixture = createFixture();
    const clip = fixture.startClip();
    interruptExport(fixture);
    await clip[methodName]();
    expect(fixture.onShare).not.toHaveBeenCalled();
    expect(fixture.getFileUris()).toEqual([]);
    expect(fixture.getStatus()).toEqual({ type: 'idle' });
  });

  test('does not affect the next clip', async () => {
    const fixture = createFixture();
    const clip = fixture.startClip();
    interruptExport(fixture);
    await clip.failRecording();
    await fixture.startClip().finishRecording();
    expect(fixture.onShare).toHaveBeenCalledOnce();
  });
});

describe('errors', () => {
  test('full storage is reported without starting the recorder', () => {
    const { getOutcome, startClip, getStatus } = createFixture();
    getOutcome.mockReturnValue('storage-full');
    expect(startClip().recorderOptions).toBeUndefined();
    expect(getStatus()).toEqual({ type: 'storage-full' });
  });

  test('storage that fills during a recording is reported as full', async () => {
    const { getOutcome, startClip, getStatus } = createFixture();
    const clip = startClip();
    getOutcome.mockReturnValue('storage-full');
    await clip.failRecording();
    expect(getStatus()).toEqual({ type: 'storage-full' });
  });

  test('a recorder failure is reported', async () => {
    const { startClip, getStatus } = createFixture();
    await startClip().failRecording();
    expect(getStatus()).toEqual({ type: 'failed' });
  });

  test.each([
    ['file', ({ sharePicture }) => sharePicture()],
    ['link', ({ shareLink }) => shareLink(LINK)],
  ])('a system share failure is reported for a %s', async (_name, shareItem) => {
    const fixture = createFixture();
    fixture.onShare.mockRejectedValue(new Error('No activity'));
    await shareItem(fixture);
    expect(fixture.getStatus()).toEqual({ type: 'failed' });
  });

  test('cancelExport clears an error', async () => {
    const { sharePicture, cancelExport, getStatus } = createFixture();
    await sharePicture(() => Promise.reject(new Error('PixelCopy failed')));
    cancelExport();
    expect(getStatus()).toEqual({ type: 'idle' });
  });
});

describe('temporary files', () => {
  test('a shared file remains while the receiving app is in the foreground', async () => {
    const { sharePicture, onShare, appLifecycle, getFileUris } = createFixture();
    onShare.mockImplementation(() => appLifecycle.setForeground(false));
    await sharePicture();
    expect(getFileUris()).toEqual([PICTURE_URI]);
  });

  test('an export deletes the previous file', async () => {
    const { sharePicture, startClip, getFileUris } = createFixture();
    await sharePicture();
    await startClip().finishRecording();
    expect(getFileUris()).toEqual([CLIP_URI]);
  });

  test('a failed recording leaves no file', async () => {
    const { startClip, getFileUris } = createFixture();
    await startClip().failRecording();
    expect(getFileUris()).toEqual([]);
  });

  test('files from the previous launch are deleted', () => {
    expect(createFixture({ existingFileUris: [CLIP_URI] }).getFileUris()).toEqual([]);
  });
});
