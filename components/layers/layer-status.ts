import { useEffect, useRef } from 'react';

import { useShowToast } from '@/components/app-context';

export type LayerStatus = 'off' | 'loading' | 'shown' | 'failed' | 'not-configured';

/** What a layer's control says in place of its description. */
export const LAYER_STATUS_TEXTS: Partial<Record<LayerStatus, string>> = {
  loading: 'Loading…',
  failed: 'Couldn’t load. Retrying shortly.',
  'not-configured': 'Currently unavailable',
};

/**
 * Shows one toast for an outage, however many retries fail before the layer recovers or is turned off.
 * It waits while `isDeferred`, as when it would cover a sheet.
 */
export function useFailureToast(status: LayerStatus, message: string, isDeferred: boolean): void {
  const showToast = useShowToast();
  const hasShownToast = useRef(false);
  useEffect(() => {
    if (status === 'loading' || isDeferred) return;
    if (status === 'failed' && !hasShownToast.current) showToast(message);
    hasShownToast.current = status === 'failed';
  }, [status, message, isDeferred, showToast]);
}
