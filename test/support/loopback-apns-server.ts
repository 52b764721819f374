import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createSecureServer, type Http2ServerResponse, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { generate as generateCertificate } from 'selfsigned';
import { onTestFinished } from 'vitest';

import type { RecordedRequest } from './loopback-server';

const IP_ADDRESS_NAME_TYPE = 7;

/** A TLS certificate for 127.0.0.1 and a provider signing key, in files that last until the test ends. */
async function generateCredentials() {
  const tls = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const directory = await mkdtemp(path.join(tmpdir(), 'afterflash-apns-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const keyFile = path.join(directory, 'key.p8');
  const certificateFile = path.join(directory, 'certificate.pem');
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  await writeFile(certificateFile, tls.cert);
  return { tlsKey: tls.private, certificate: tls.cert, certificateFile, keyFile, publicKey };
}

/** An HTTP/2 server with TLS on 127.0.0.1 that records its requests and closes when the current test ends. */
export async function startLoopbackApnsServer(
  handleRequest: (request: RecordedRequest, response: Http2ServerResponse) => unknown,
) {
  const { tlsKey, ...credentials } = await generateCredentials();
  const requests: RecordedRequest[] = [];
  const sessions: Http2Session[] = [];
  const server = createSecureServer(
    { key: tlsKey, cert: credentials.certificate },
    async (incoming, response) => {
      const { method, url, headers } = incoming;
      const request = { method, url, headers, body: await text(incoming) };
      requests.push(request);
      handleRequest(request, response);
    },
  );
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sessions.forEach((session) => session.destroy());
  });
  const url = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, sessions, ...credentials };
}
