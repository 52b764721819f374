import type { FastifyBaseLogger } from 'fastify';
import type { ClientOptions, WebSocket } from 'ws';

import type { StrikeRecord } from '@/domain/strikes/feed-messages';
import { SECOND_MS } from '@/domain/time';

import { parseFrame, SUBSCRIBE_MESSAGE } from './blitzortung-protocol';

/** Short enough that the next host can deliver before clients are told that the upstream is down. */
const SILENCE_TIMEOUT_MS = 20 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
/** A larger frame ends the connection, because skipping a frame requires buffering it. */
const MAX_PAYLOAD_BYTES = 4 * 1024 * 1024;

interface BlitzortungClientOptions {
  /** At least one. They are used in rotation, one connection at a time. */
  urls: string[];
  openSocket: (url: string, options: ClientOptions) => WebSocket;
  logger: FastifyBaseLogger;
  onStrike: (strike: StrikeRecord) => void;
  onInvalidFrame: () => void;
}

export function startBlitzortungClient(options: BlitzortungClientOptions): { stop: () => void } {
  const { urls, openSocket, logger, onStrike, onInvalidFrame } = options;
  let socket: WebSocket;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let urlIndex = 0;
  let isStopped = false;

  function openConnection(): void {
    socket = openSocket(urls[urlIndex] as string, { maxPayload: MAX_PAYLOAD_BYTES });
    restartSilenceTimer();
    socket.on('open', () => socket.send(SUBSCRIBE_MESSAGE));
    socket.on('message', handleMessage);
    socket.on('error', handleError);
    socket.on('close', scheduleReconnect);
  }

  function handleMessage(data: Buffer): void {
    const frame = parseFrame(data.toString());
    switch (frame.type) {
      case 'strike':
        restartSilenceTimer();
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        return onStrike(frame.strike);
      case 'session-end':
        return socket.terminate();
      case 'invalid':
        return onInvalidFrame();
    }
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleSilence, SILENCE_TIMEOUT_MS);
  }

  function handleSilence(): void {
    logger.warn({ upstream: socket.url }, `Blitzortung sent no valid frame for ${SILENCE_TIMEOUT_MS} ms`);
    // The timeout has already spaced the attempts.
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    socket.terminate();
  }

  function handleError(error: Error): void {
    if (!isStopped) logger.warn({ err: error, upstream: socket.url }, 'Blitzortung connection failed');
  }

  /** A close is routine: the servers end every connection after about 6 minutes. */
  function scheduleReconnect(): void {
    clearTimeout(silenceTimer);
    if (isStopped) return;
    urlIndex = (urlIndex + 1) % urls.length;
    reconnectTimer = setTimeout(openConnection, reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  openConnection();
  return {
    stop: () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      socket.terminate();
    },
  };
}
