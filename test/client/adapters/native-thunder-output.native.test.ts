import { beforeEach, expect, jest, test } from '@jest/globals';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { createNativeThunderOutput } from '@/client/adapters/native-thunder-output';
import { createCountingAudioContext } from '@/test/support/counting-audio-context';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));

function createOutput() {
  const context = Object.assign(createCountingAudioContext(), { state: 'suspended' });
  jest.mocked(AudioContext).mockImplementation(() => context as unknown as AudioContext);
  return { context, output: createNativeThunderOutput() };
}

beforeEach(() => void jest.clearAllMocks());

test('no audio context exists before the first resume', () => {
  const { output } = createOutput();
  expect(output.isRunning()).toBe(false);
  expect(AudioContext).not.toHaveBeenCalled();
});

test('the session is made ambient before the context is created', async () => {
  await createOutput().output.resumeAudio();
  const sessionMock = jest.mocked(AudioManager.setAudioSessionOptions).mock;
  expect(sessionMock.calls).toEqual([[{ iosCategory: 'ambient', iosMode: 'default' }]]);
  expect(sessionMock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(AudioContext).mock.invocationCallOrder[0],
  );
});

test('the output runs from resume until suspend', async () => {
  const { output } = createOutput();
  await output.resumeAudio();
  expect(output.isRunning()).toBe(true);
  output.suspendAudio();
  expect(output.isRunning()).toBe(false);
});

test('a second resume reuses the context', async () => {
  const { output } = createOutput();
  await output.resumeAudio();
  output.suspendAudio();
  await output.resumeAudio();
  expect(AudioContext).toHaveBeenCalledTimes(1);
});

test('a refused resume resolves and leaves the output stopped', async () => {
  const { context, output } = createOutput();
  context.resume = () => Promise.reject(new Error('Failed to resume audio context.'));
  await output.resumeAudio();
  expect(output.isRunning()).toBe(false);
});
