import { useState } from 'react';

import { useServices } from '@/components/app-context';

import type { Pin } from './pin';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. You can search for your town instead.',
  unavailable: 'Couldn’t find your location. You can search for your town instead.',
};

interface DeviceLocationHandlers {
  onFound: (pin: Pin) => void;
  onFailure: (message: string) => void;
}

export function useDeviceLocation({ onFound, onFailure }: DeviceLocationHandlers): {
  isLocating: boolean;
  locateDevice: () => void;
} {
  const { locationService } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const result = await locationService.getCurrentLocation();
    setIsLocating(false);
    if (result.status === 'found') onFound({ ...result.position, isApproximate: result.isApproximate });
    else onFailure(FAILURE_MESSAGES[result.status]);
  }

  return { isLocating, locateDevice: () => void locateDevice() };
}
