import { createContext, use, type ComponentType } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/client/services';
import type { SettingsState } from '@/client/settings/settings-store';
import type { Stores } from '@/client/stores';
import type { Home } from '@/domain/home';
import { floorToInterval } from '@/domain/time';

import type { BaseMapProps } from './map/base-map';
import type { CaptureViewProps } from './share/capture-view';

export interface AppServices extends Services {
  BaseMap: ComponentType<BaseMapProps>;
  CaptureView: ComponentType<CaptureViewProps>;
}

interface AppContextValue {
  services: AppServices;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no value: the component is rendered outside AppLoader');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useHome(): Home | null {
  return useStore(useStores().homeStore, (state) => state.home);
}

export function useSettings(): SettingsState {
  return useStore(useStores().settingsStore);
}

export function useShowToast(): (message: string) => void {
  return useStore(useStores().toastStore, (state) => state.showToast);
}

/** The backend's time, floored to `resolutionMs` so that the component renders no more often than that. */
export function useNowMs(resolutionMs: number): number {
  return useStore(useStores().strikeStore, (state) =>
    floorToInterval(state.sampledScene.nowMs, resolutionMs),
  );
}
