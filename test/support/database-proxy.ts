import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { Client } from 'pg';
import { onTestFinished } from 'vitest';

import { createPool } from '@/database/pool';

/** A TCP proxy in front of PostgreSQL, with which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  let isReachable = true;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('error', () => source.destroy());
    source.on('close', () => destination.destroy());
    source.pipe(destination);
  }

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    if (!isReachable) return clientSocket.destroy();
    const databaseSocket = connect(port, host);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const pool = createPool(url.href, () => undefined);
  onTestFinished(async () => {
    setReachable(false);
    server.close();
    await pool.end();
  });

  return {
    url: url.href,
    pool,
    setReachable,
    /** Keeps the current connections open and forwards nothing more, as a network partition does. */
    pauseConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
