import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, Unsubscribe } from '@/client/app-lifecycle';
import type { HomeStore } from '@/client/home/home-store';
import type { SettingsStore } from '@/client/settings/settings-store';
import type { Position } from '@/domain/geo/position';
import type { StrikeList } from '@/domain/strikes/strike-list';
import type { Thunder } from '@/domain/thunder/thunder';
import type { Clock } from '@/domain/time';

import type { Ringer } from './ringer';
import type { ThunderOutput } from './thunder-output';
import { createThunderPlayer } from './thunder-player';
import { startThunderScheduler } from './thunder-scheduler';

interface ThunderState {
  /** Always false on iOS, which applies the silent switch itself and does not report it. */
  isPhoneMuted: boolean;
  /** Where thunder is heard instead of at home. */
  observerOverride: Position | null;
  setObserverOverride: (position: Position | null) => void;
  /** Replaces the sound of the previous call. Does nothing while sound is off or the phone is muted. */
  playThunderNow: (thunder: Thunder) => void;
  /** Plays each strike's thunder as it reaches the observer, until the returned function is called. */
  startPlayback: () => Unsubscribe;
}

export type ThunderStore = StoreApi<ThunderState>;

interface ThunderStoreDependencies {
  /** The backend's clock, to which strike times refer. */
  clock: Clock;
  thunderOutput: ThunderOutput;
  ringer: Ringer;
  appLifecycle: AppLifecycle;
  homeStore: HomeStore;
  settingsStore: SettingsStore;
  getStrikes: () => StrikeList;
}

export function createThunderStore(dependencies: ThunderStoreDependencies): ThunderStore {
  const { clock, thunderOutput, ringer, appLifecycle, homeStore, settingsStore, getStrikes } = dependencies;
  const getVolume = (): number => settingsStore.getState().settings.volume;
  const player = createThunderPlayer({ clock, thunderOutput, getVolume });

  const store = createStore<ThunderState>((set) => ({
    isPhoneMuted: false,
    observerOverride: null,
    setObserverOverride: (observerOverride) => set({ observerOverride }),
    playThunderNow: (thunder) => {
      if (isSoundAllowed()) player.previewThunder(thunder);
    },
    startPlayback,
  }));

  function isSoundAllowed(): boolean {
    const { soundOn } = settingsStore.getState().settings;
    return soundOn && !store.getState().isPhoneMuted && appLifecycle.isInForeground();
  }

  function getActiveObserver(): Position | null {
    if (!isSoundAllowed()) return null;
    return store.getState().observerOverride ?? homeStore.getState().home;
  }

  function startPlayback(): Unsubscribe {
    let currentObserver: Position | null = null;
    let stopScheduler: Unsubscribe | null = null;

    function switchObserver(observer: Position | null): void {
      if (observer === currentObserver) return;
      currentObserver = observer;
      stopScheduler?.();
      player.stopSounds();
      stopScheduler = observer && startThunderScheduler(observer, { clock, player, getStrikes });
    }

    const updateObserver = (): void => switchObserver(getActiveObserver());
    const subscriptions = [
      store.subscribe(updateObserver),
      homeStore.subscribe(updateObserver),
      settingsStore.subscribe(updateObserver),
      settingsStore.subscribe(player.applyVolume),
      appLifecycle.onForegroundChange(updateObserver),
      ringer.watchMuted((isPhoneMuted) => store.setState({ isPhoneMuted })),
    ];
    updateObserver();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      switchObserver(null);
    };
  }

  return store;
}
