import { startLoopbackApnsServer } from './loopback-apns-server';
import { startLoopbackServer } from './loopback-server';

/**
 * Returns the variables for providers that accept requests and never answer.
 * FCM is absent, because its library would request an access token from Google.
 */
export async function startHangingProviders() {
  const { url, requests } = await startLoopbackServer(() => undefined);
  const apnsServer = await startLoopbackApnsServer(() => undefined);
  const variables = {
    BLITZORTUNG_URLS: url.replace('http', 'ws'),
    NWS_BASE_URL: url,
    NWS_USER_AGENT: 'Afterflash tests',
    ...apnsServer.backendVariables,
    RADAR_INDEX_URL: `${url}/weather-maps.json`,
    GFS_BASE_URL: url,
    PIRATE_WEATHER_BASE_URL: url,
    PIRATE_WEATHER_API_KEY: 'rain-api-key',
  };
  return { variables, requests };
}
