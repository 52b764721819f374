import { beforeEach, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, PixelRatio, Platform, View } from 'react-native';

import { NativeCaptureView } from '@/components/native/native-capture-view';

// Only the native module is replaced, so the library's own recording loop runs.
jest.mock('react-native-view-recorder', () => {
  jest.requireActual('react-native').NativeModules.ViewRecorder = {};
  return jest.requireActual('react-native-view-recorder');
});

const nativeRecorder = NativeModules.ViewRecorder;

beforeEach(() => {
  for (const methodName of [
    'startSession',
    'captureFrame',
    'finishSession',
    'cancelSession',
    'takeSnapshot',
  ]) {
    nativeRecorder[methodName] = jest.fn(async () => {});
  }
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((callback) => callback(0));
});

function renderCaptureView() {
  const ref = createRef();
  render(
    <NativeCaptureView ref={ref}>
      <View />
    </NativeCaptureView>,
  );
  return ref.current;
}

function recordClip({ fileUri = 'file:///cache/clip.mp4', onFrame = () => {}, signal = undefined } = {}) {
  return renderCaptureView().recordClip({ fileUri, onFrame, signal });
}

const getSessionOptions = () => nativeRecorder.startSession.mock.calls[0][0];

test('a clip has 375 frames at 25 frames per second', async () => {
  await recordClip();
  expect(nativeRecorder.captureFrame).toHaveBeenCalledTimes(375);
  expect(getSessionOptions().fps).toBe(25);
});

test('a clip is a 720-pixel square in H.264', async () => {
  await recordClip();
  expect(getSessionOptions()).toMatchObject({ codec: 'h264', width: 720, height: 720 });
});

test('the recording session is that of the rendered view', async () => {
  await recordClip();
  expect(screen.root).toHaveProp('sessionId', getSessionOptions().sessionId);
});

test('the recorder receives a decoded path instead of a URI', async () => {
  await recordClip({ fileUri: 'file:///Application%20Data/clip.mp4' });
  expect(getSessionOptions().output).toBe('/Application Data/clip.mp4');
});

test('onFrame is called before its frame is captured', async () => {
  const events = [];
  nativeRecorder.captureFrame.mockImplementation(async () => events.push('capture'));
  await recordClip({ onFrame: (frameIndex) => events.push(frameIndex) });
  expect(events.slice(0, 4)).toEqual([0, 'capture', 1, 'capture']);
});

test('aborting cancels the native session instead of finishing it', async () => {
  const controller = new AbortController();
  const recording = recordClip({ signal: controller.signal, onFrame: () => controller.abort() });
  await expect(recording).rejects.toThrow('Recording was aborted');
  expect(nativeRecorder.cancelSession).toHaveBeenCalledTimes(1);
  expect(nativeRecorder.finishSession).not.toHaveBeenCalled();
});

test('a failed frame rejects the recording', async () => {
  nativeRecorder.captureFrame.mockRejectedValue(new Error('PixelCopy failed'));
  await expect(recordClip()).rejects.toThrow('PixelCopy failed');
});

test('a picture is a PNG of 1080 pixels, which iOS takes in points', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const size = Platform.select({ ios: 360, android: 1080 });
  await renderCaptureView().capturePicture('file:///cache/picture.png');
  expect(nativeRecorder.takeSnapshot).toHaveBeenCalledWith(
    expect.objectContaining({ output: '/cache/picture.png', format: 'png', width: size, height: size }),
  );
});
