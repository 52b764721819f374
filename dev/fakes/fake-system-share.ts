import type { SharedFile, SystemShare } from '@/client/share/system-share';

export type SharedItem = ({ type: 'file' } & SharedFile) | { type: 'link'; url: string };

export function createFakeSystemShare(onShare: (item: SharedItem) => void): SystemShare {
  return {
    shareFile: async (file) => onShare({ type: 'file', ...file }),
    shareUrl: async (url) => onShare({ type: 'link', url }),
  };
}
