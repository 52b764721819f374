import { jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { loadStores } from '@/client/stores';
import { AppLoader } from '@/components/root/app-loader';
import { MeasuredView } from '@/components/ui/measured-view';
import type { Camera } from '@/domain/geo/camera';
import type { Position } from '@/domain/geo/position';
import { TEST_TIME_MS } from '@/test/support/fake-clock';
import { HOME } from '@/test/support/stored-items';
import { buildStrike } from '@/test/support/strike-builders';
import { PHONE_SIZE } from '@/test/support/viewport-builder';

import { StubBaseMap } from './stub-base-map';
import { createTestServices, type TestServiceOptions } from './test-services';

const STATUS_INTERVAL_MS = 5000;

/** Runs the due timers and pending promises, then lays out new views, which Jest does not do. */
export async function advanceTime(durationMs = 20) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const view of screen.UNSAFE_queryAllByType(MeasuredView)) {
    fireEvent(view.children[0], 'layout', { nativeEvent: { layout: PHONE_SIZE } });
  }
  await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Runs something that changes the app's state from outside, such as a message from the backend. */
export async function dispatchEvent(dispatch: () => unknown) {
  await act(async () => void dispatch());
  await advanceTime();
}

/** Renders the real routes with fake services. The feed sends a status at once and then every 5 s. */
export async function renderApp({
  path = '/',
  isFeedLive = true,
  ...options
}: TestServiceOptions & { path?: string; isFeedLive?: boolean } = {}) {
  jest.useFakeTimers({ now: TEST_TIME_MS });
  const { services, ...fakes } = createTestServices(options);
  const storesPromise = loadStores(services);
  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppLoader services={services} storesPromise={storesPromise}>
        {children}
      </AppLoader>
    ),
  });
  // renderRouter installs its own fake timers, which start at the real time.
  jest.setSystemTime(TEST_TIME_MS);
  await advanceTime();
  if (isFeedLive) {
    setInterval(() => fakes.backend.sendStatus(), STATUS_INTERVAL_MS);
    await dispatchEvent(() => fakes.backend.sendStatus());
  }
  return { ...fakes, getPathname };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await dispatchEvent(() => fireEvent.press(screen.getByRole(role, { name })));
}

function getBaseMapProps() {
  return screen.UNSAFE_getAllByType(StubBaseMap).at(-1)!.props;
}

export function getCamera(): Camera {
  return getBaseMapProps().liveCamera.get();
}

export async function moveCamera(camera: Camera) {
  getBaseMapProps().liveCamera.set(camera);
  await dispatchEvent(() => getBaseMapProps().onCameraIdle(camera));
}

export async function tapMap({ lat, lon }: Position) {
  await dispatchEvent(() => getBaseMapProps().onPress({ lat, lon }));
}

export function buildStrikeNearHome(options: Parameters<typeof buildStrike>[0]) {
  return buildStrike({ origin: HOME, ...options });
}
