import { expect, jest, test } from '@jest/globals';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createNativeSystemShare } from '@/client/adapters/native-system-share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a file is passed to expo-sharing with its MIME type', async () => {
  await createNativeSystemShare().shareFile({ uri: 'file:///cache/clip.mp4', mimeType: 'video/mp4' });
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/clip.mp4', { mimeType: 'video/mp4' });
});

test('a URL is passed to Share as the message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createNativeSystemShare().shareUrl('https://afterflash.example/storm?lat=1&lon=2');
  expect(shareSpy).toHaveBeenCalledWith({ message: 'https://afterflash.example/storm?lat=1&lon=2' });
});
