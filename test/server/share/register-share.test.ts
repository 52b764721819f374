import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/time';
import { registerShare } from '@/server/share/register-share';
import { createFakeClock, TEST_TIME_MS } from '@/test/support/fake-clock';
import { createTestHttpServer } from '@/test/support/http-server';

const buildPageUrl = (ageMs = 0) => `/storm?lat=32.3&lon=-90.2&zoom=8&t=${TEST_TIME_MS - ageMs}`;
const getHeading = (html) => html.match(/<h1>(.*)<\/h1>/)[1];
const getAppUrl = (html) => html.match(/<a href="(.*)">Open in Afterflash<\/a>/)[1].replaceAll('&amp;', '&');

async function sendRequest(url, options = {}) {
  const { server } = await createTestHttpServer();
  registerShare(server, {
    clock: createFakeClock(),
    publicUrl: 'https://afterflash.example',
    iosAppId: null,
    androidCertificateFingerprints: [],
    ...options,
  });
  return server.inject(url);
}

describe.each([
  {
    status: 'valid',
    url: buildPageUrl(3 * HOUR_MS),
    heading: 'A storm, shared with you',
    appUrl: 'afterflash://storm?lat=32.3&lon=-90.2&zoom=8&t=1780326000000',
  },
  {
    status: 'expired',
    url: buildPageUrl(25 * HOUR_MS),
    heading: 'This storm link has expired',
    appUrl: 'afterflash://storm?lat=32.3&lon=-90.2&zoom=8&t=1780246800000',
  },
  {
    status: 'malformed',
    url: '/storm?lat=32.3&lon=-90.2&zoo',
    heading: 'This storm link is incomplete',
    appUrl: 'afterflash://storm?lat=32.3&lon=-90.2&zoom=7',
  },
  {
    status: 'unusable',
    url: '/storm?lat=%E0%A4%A',
    heading: 'We can’t find that storm',
    appUrl: 'afterflash://',
  },
])('the page of a link that is $status', ({ url, heading, appUrl }) => {
  test('is HTML with its own heading', async () => {
    const { statusCode, headers, body } = await sendRequest(url);
    expect([statusCode, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
    expect(getHeading(body)).toBe(heading);
  });

  test('links to the app', async () => {
    expect(getAppUrl((await sendRequest(url)).body)).toBe(appUrl);
  });
});

describe('the page', () => {
  test('shows the position and age of the storm', async () => {
    const { body } = await sendRequest(buildPageUrl(3 * HOUR_MS));
    expect(body).toContain('<dd>32.3° N, 90.2° W</dd>');
    expect(body).toContain('<dd>3 h ago</dd>');
  });

  test('names the southern and eastern hemispheres', async () => {
    expect((await sendRequest('/storm?lat=-33.87&lon=151.21')).body).toContain('33.9° S, 151.2° E');
  });

  test('has link-preview tags with an absolute image URL', async () => {
    const { body } = await sendRequest(buildPageUrl());
    expect(body).toContain('property="og:title" content="A storm, shared with you"');
    expect(body).toContain('property="og:image" content="https://afterflash.example/share/link-preview.png"');
  });

  test('has no preview image without a publicUrl', async () => {
    expect((await sendRequest(buildPageUrl(), { publicUrl: null })).body).not.toContain('og:image');
  });

  test('is unchanged by parameters that a messaging app appends', async () => {
    const { body } = await sendRequest(`${buildPageUrl()}&fbclid=abc&t=tracking-id`);
    expect(body).toBe((await sendRequest(buildPageUrl())).body);
  });

  test.each(['lat', 'lon', 'zoom', 't', 'extra'])(
    'does not contain markup from the %s parameter',
    async (name) => {
      const query = new URLSearchParams({
        lat: '1',
        lon: '2',
        zoom: '8',
        t: '0',
        [name]: '"><b>injected</b>',
      });
      expect((await sendRequest(`/storm?${query}`)).body).not.toContain('injected');
    },
  );

  test('has a content security policy that allows no script and no other host', async () => {
    expect((await sendRequest(buildPageUrl())).headers['content-security-policy']).toBe(
      "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    );
  });
});

test.each([
  ['storm-page.css', 'text/css; charset=utf-8'],
  ['mark.svg', 'image/svg+xml'],
  ['link-preview.png', 'image/png'],
  ['Inter_400Regular.ttf', 'font/ttf'],
  ['SpaceGrotesk_600SemiBold.ttf', 'font/ttf'],
])('/share/%s is served as %s', async (fileName, contentType) => {
  const { statusCode, headers } = await sendRequest(`/share/${fileName}`);
  expect([statusCode, headers['content-type']]).toEqual([200, contentType]);
});

describe('app-link files', () => {
  test('the iOS file associates /storm with the app id', async () => {
    const iosAppId = 'ABCDE12345.app.afterflash';
    const response = await sendRequest('/.well-known/apple-app-site-association', { iosAppId });
    expect(response.json()).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.app.afterflash'], components: [{ '/': '/storm' }] }] },
    });
  });

  test('the Android file lists the package and its fingerprints', async () => {
    const androidCertificateFingerprints = ['AA:BB', 'CC:DD'];
    const response = await sendRequest('/.well-known/assetlinks.json', { androidCertificateFingerprints });
    expect(response.json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.afterflash',
          sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
        },
      },
    ]);
  });

  test.each(['apple-app-site-association', 'assetlinks.json'])(
    '%s is 404 when not configured',
    async (name) => {
      expect((await sendRequest(`/.well-known/${name}`)).statusCode).toBe(404);
    },
  );
});
