import type { StrikeFeed, StrikeHistory } from '@/client/strikes/strike-sources';
import { feedMessageSchema, strikeHistorySchema } from '@/domain/strikes/feed-messages';

import { requestBackend } from './backend-request';

export function createBackendStrikeFeed(backendUrl: string): StrikeFeed {
  const feedUrl = `${backendUrl.replace(/^http/, 'ws')}/feed`;
  return {
    openConnection: ({ onMessage, onDisconnect }) => {
      const socket = new WebSocket(feedUrl);
      socket.onclose = onDisconnect;
      socket.onmessage = ({ data }: MessageEvent<string>) => {
        // A later backend can add message types, which this release ignores.
        const message = feedMessageSchema.safeParse(JSON.parse(data));
        if (message.success) onMessage(message.data);
      };
      return {
        close: () => {
          socket.onclose = null;
          socket.onmessage = null;
          socket.close();
        },
      };
    },
  };
}

export function createBackendStrikeHistory(backendUrl: string): StrikeHistory {
  return {
    fetchInterval: async (startMs) => {
      const response = await requestBackend(`${backendUrl}/strikes/${startMs}`);
      return strikeHistorySchema.parse(await response.json()).strikes;
    },
  };
}
