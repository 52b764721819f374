import { expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { createFakeCaptureView } from '@/dev/fakes/fake-capture-view';

jest.useFakeTimers();

async function recordClip({ outcome = 'success', signal = new AbortController().signal } = {}) {
  const CaptureView = createFakeCaptureView(() => outcome);
  const ref = createRef();
  render(<CaptureView ref={ref} />);
  const onFrame = jest.fn();
  const recording = ref.current.recordClip({ onFrame, signal });
  const [{ status }] = await Promise.allSettled([recording, jest.advanceTimersByTimeAsync(15_000)]);
  return { status, frameCount: onFrame.mock.calls.length };
}

test('a clip steps through 375 frames in 15 s', async () => {
  expect(await recordClip()).toEqual({ status: 'fulfilled', frameCount: 375 });
});

test('the failure outcome rejects after the first frame', async () => {
  expect(await recordClip({ outcome: 'failure' })).toEqual({ status: 'rejected', frameCount: 1 });
});

test('an aborted signal rejects before the next frame', async () => {
  expect(await recordClip({ signal: AbortSignal.abort() })).toEqual({ status: 'rejected', frameCount: 0 });
});
