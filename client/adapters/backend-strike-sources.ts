import pLimit from 'p-limit';
import { z } from 'zod';

import type { StrikeFeed, StrikeHistory } from '@/client/strikes/strike-sources';
import { feedMessageSchema, strikeRecordsSchema } from '@/domain/strikes/feed-messages';
import { createStrike, type Strike } from '@/domain/strikes/strike';

import { requestBackend } from './backend-request';

const CHUNK_SIZE = 700;
/** The elements are validated one chunk at a time. */
const historyResponseSchema = z.object({ strikes: z.custom<unknown[]>(Array.isArray) });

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
  // Without the queue, every concurrent request would process a chunk in the same frame.
  const runSerially = pLimit(1);

  async function deliverChunks(items: unknown[], onChunk: (strikes: Strike[]) => void): Promise<void> {
    for (let index = 0; index < items.length; index += CHUNK_SIZE) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      const records = strikeRecordsSchema.parse(items.slice(index, index + CHUNK_SIZE));
      onChunk(records.map((record) => createStrike(record)));
    }
  }

  return {
    loadInterval: async (startMs, onChunk) => {
      const response = await requestBackend(`${backendUrl}/strikes/${startMs}`);
      const { strikes } = historyResponseSchema.parse(await response.json());
      await runSerially(deliverChunks, strikes, onChunk);
    },
  };
}
