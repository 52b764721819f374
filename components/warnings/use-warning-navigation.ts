import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useServices, useStores } from '@/components/app-context';
import type { Warning } from '@/domain/warnings/warning';

/** Caches the warning first, so that its detail opens offline and stays after the warning ends. */
export function useOpenWarning(): (warning: Warning) => void {
  const { warningCache } = useStores();
  return useCallback(
    (warning) => {
      warningCache.getState().saveWarning(warning);
      router.navigate({ pathname: '/warning/[eventKey]', params: { eventKey: warning.eventKey } });
    },
    [warningCache],
  );
}

/** Opens the screen of each notification that the user taps, including one that launched the app. */
export function useNotificationNavigation(): void {
  const { pushService } = useServices();
  const openWarning = useOpenWarning();
  useEffect(
    () =>
      pushService.onNotification((data) => {
        if (data.type === 'warning') openWarning(data.warning);
        else router.navigate('/test-notification');
      }),
    [pushService, openWarning],
  );
}
