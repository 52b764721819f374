import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer, type Http2ServerResponse, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { generate as generateCertificate } from 'selfsigned';
import { onTestFinished } from 'vitest';

import type { RecordedRequest } from './loopback-server';
import { writeTemporaryFile } from './temporary-file';

const IP_ADDRESS_NAME_TYPE = 7;

/** A TLS certificate for 127.0.0.1 and a provider signing key, in files that last until the test ends. */
async function generateCredentials() {
  const tls = await generateCertificate([{ name: 'commonName', value: '127.0.0.1' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] }],
  });
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keyFile = await writeTemporaryFile('key.p8', privateKey.export({ type: 'pkcs8', format: 'pem' }));
  return { tlsKey: tls.private, certificate: tls.cert, keyFile, publicKey };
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
  const backendVariables = {
    APNS_URL: url,
    APNS_KEY_FILE: credentials.keyFile,
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_TOPIC: 'app.afterflash',
    NODE_EXTRA_CA_CERTS: await writeTemporaryFile('certificate.pem', credentials.certificate),
  };
  return { url, requests, sessions, backendVariables, ...credentials };
}
