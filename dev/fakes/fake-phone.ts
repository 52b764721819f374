import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '@/components/app-context';
import type { PushData } from '@/domain/warnings/push-data';

import { createFakeBackgroundLocation, type FakeBackgroundLocation } from './fake-background-location';
import { createFakeCaptureView } from './fake-capture-view';
import { createFakeExportFiles } from './fake-export-files';
import { createFakeGeocoder } from './fake-geocoder';
import { createFakeLocationService } from './fake-location-service';
import { createFakePushService, type FakePushService } from './fake-push-service';
import { createFakeRinger } from './fake-ringer';
import { createFakeSystemShare } from './fake-system-share';
import type { PhoneOutcomes } from './phone-outcomes';

type FakedServiceName =
  | 'haptics'
  | 'systemLinks'
  | 'locationService'
  | 'geocoder'
  | 'ringer'
  | 'systemShare'
  | 'exportFiles'
  | 'CaptureView';

export interface FakePhone {
  services: Pick<AppServices, FakedServiceName> & {
    pushService: FakePushService;
    backgroundLocation: FakeBackgroundLocation;
  };
  /** The URLs that the app has shared or asked the system to open, oldest first. */
  outgoingUrls: StoreApi<string[]>;
}

/** The phone's hardware and system services, for the browser preview and the screen tests. */
export function createFakePhone(outcomeStore: StoreApi<PhoneOutcomes>, launchData?: PushData): FakePhone {
  const getOutcomes = outcomeStore.getState;
  const outgoingUrls = createStore<string[]>(() => []);
  const recordUrl = (url: string): void => outgoingUrls.setState((urls) => [...urls, url], true);

  const ringer = createFakeRinger();
  const updateRinger = (): void => ringer.setMuted(getOutcomes().ringer === 'muted');
  updateRinger();
  outcomeStore.subscribe(updateRinger);

  return {
    outgoingUrls,
    services: {
      haptics: { playSelection: () => {}, playImpact: () => {} },
      systemLinks: { openUrl: recordUrl, openAppSettings: () => recordUrl('app-settings:') },
      locationService: createFakeLocationService(() => getOutcomes().location),
      backgroundLocation: createFakeBackgroundLocation({
        getOutcome: () => getOutcomes()['background location'],
      }),
      geocoder: createFakeGeocoder(() => getOutcomes().geocoder),
      pushService: createFakePushService({ getOutcome: () => getOutcomes().notifications, launchData }),
      ringer,
      systemShare: createFakeSystemShare((item) => recordUrl(item.type === 'link' ? item.url : item.uri)),
      exportFiles: createFakeExportFiles(() => getOutcomes().capture),
      CaptureView: createFakeCaptureView(() => getOutcomes().capture),
    },
  };
}
