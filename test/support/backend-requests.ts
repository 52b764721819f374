export const SUBSCRIPTION_PATH = '/subscriptions/7b0c2f9e-4a51-4c3d-9e86-2d1f5a7c8b30';
export const SUBSCRIPTION = {
  pushToken: 'a1b2c3d4e5',
  platform: 'ios',
  latRounded: 35.47,
  lonRounded: -97.52,
};

/** Resolves to the status, followed by the error code if the response has one: "503 not-configured". */
export async function requestOutcome(method: string, url: string, body?: object | string) {
  const response = await fetch(url, {
    method,
    headers: body ? { 'Content-Type': 'application/json' } : {},
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return response.ok ? `${response.status}` : `${response.status} ${(await response.json()).error}`;
}
