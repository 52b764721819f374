import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import type { StrikeRecord } from '@/domain/strikes/feed-messages';
import { SUBSCRIBE_MESSAGE } from '@/server/strikes/blitzortung-protocol';

import { encodeLzw } from './lzw-encoder';

export interface FakeBlitzortung {
  url: string;
  waitForSubscriber: () => Promise<void>;
  sendFrame: (frame: string) => void;
  sendStrikes: (strikes: StrikeRecord[]) => void;
  /** Resolves when every subscriber has processed the frames sent so far. */
  waitForDelivery: () => Promise<void>;
  /** Closes without a status code, as the real servers do about every 6 minutes. */
  closeConnections: () => void;
  close: () => void;
}

/** A frame with the fields of a real one, in the same order. */
export function encodeStrikeFrame({ timeNs, lat, lon }: StrikeRecord, stations: object[] = []): string {
  return encodeLzw(
    `{"time":${timeNs},"lat":${lat},"lon":${lon},"alt":0,"pol":0,"mds":7500,"mcg":150,"status":0,` +
      `"region":3,"sig":${JSON.stringify(stations)},"delay":2,"lonc":0,"latc":0}`,
  );
}

/** A WebSocket server on 127.0.0.1 that speaks Blitzortung's protocol. */
export async function startFakeBlitzortung(): Promise<FakeBlitzortung> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  const subscribers = new Set<WebSocket>();
  server.on('connection', (socket) => {
    socket.on('close', () => subscribers.delete(socket));
    socket.on('message', (message: Buffer) => {
      if (message.toString() !== SUBSCRIBE_MESSAGE) return;
      subscribers.add(socket);
      server.emit('subscribe');
    });
  });
  await once(server, 'listening');

  const sendFrame = (frame: string): void => subscribers.forEach((socket) => socket.send(frame));
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    waitForSubscriber: async () => {
      if (subscribers.size === 0) await once(server, 'subscribe');
    },
    sendFrame,
    sendStrikes: (strikes) => strikes.forEach((strike) => sendFrame(encodeStrikeFrame(strike))),
    waitForDelivery: async () => {
      subscribers.forEach((socket) => socket.ping());
      await Promise.all([...subscribers].map((socket) => once(socket, 'pong')));
    },
    closeConnections: () => {
      subscribers.forEach((socket) => socket.close());
      subscribers.clear();
    },
    close: () => {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
