import type { AppLifecycle } from '@/client/app-lifecycle';
import type { HomeStore } from '@/client/home/home-store';
import type { KeyValueStorage } from '@/client/stored-record';

import type { BackgroundLocation } from './background-location';
import type { PersistedMachine } from './persisted-machine';
import type { PhoneFollower } from './phone-follower';
import type { PushService } from './push-service';
import type { SubscriptionApi } from './subscription-api';

export interface SubscriptionDependencies {
  storage: KeyValueStorage;
  createUuid: () => string;
  pushService: PushService;
  backgroundLocation: BackgroundLocation;
  subscriptionApi: SubscriptionApi;
  appLifecycle: AppLifecycle;
  homeStore: HomeStore;
}

/** What the parts of one subscription store share. */
export interface SubscriptionContext extends SubscriptionDependencies {
  machine: PersistedMachine;
  phoneFollower: PhoneFollower;
}
