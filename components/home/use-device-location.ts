import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/components/app-context';

import type { Pin } from './pin';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. You can search for your town instead.',
  unavailable: 'Couldn’t find your location. You can search for your town instead.',
};

interface DeviceLocation {
  isLocating: boolean;
  failureMessage: string | null;
  locateDevice: () => void;
}

/** A location can take many seconds. It is discarded if the user has continued in another way by then. */
export function useDeviceLocation(onFound: (pin: Pin) => void): DeviceLocation {
  const { locationService } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const isVisible = useRef(true);

  useFocusEffect(
    useCallback(() => {
      isVisible.current = true;
      return () => {
        isVisible.current = false;
      };
    }, []),
  );

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await locationService.getCurrentLocation();
    setIsLocating(false);
    setFailureMessage(result.status === 'found' ? null : FAILURE_MESSAGES[result.status]);
    if (result.status === 'found' && isVisible.current) {
      onFound({ ...result.position, isApproximate: result.isApproximate });
    }
  }

  return { isLocating, failureMessage, locateDevice: () => void locateDevice() };
}
