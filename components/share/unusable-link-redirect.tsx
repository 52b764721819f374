import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useShowToast } from '@/components/app-context';
import { navigateToStart } from '@/components/ui/navigation';

export function UnusableLinkRedirect(): null {
  const showToast = useShowToast();
  useFocusEffect(
    useCallback(() => {
      showToast('That link doesn’t say where the storm is.');
      navigateToStart();
    }, [showToast]),
  );
  return null;
}
