import { useSettings, useShowToast, useStores } from '@/components/app-context';

/** For a control that asks for thunder: turns the sound setting on, and says so if the phone is muted. */
export function useEnableSound(): () => void {
  const { thunderStore } = useStores();
  const { settings, updateSettings } = useSettings();
  const showToast = useShowToast();
  return () => {
    if (!settings.soundOn) updateSettings({ soundOn: true });
    if (thunderStore.getState().isPhoneMuted) showToast('Unmute your phone to hear thunder.');
  };
}
