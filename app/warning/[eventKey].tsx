import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WarningScreen } from '@/components/warnings/warning-screen';

export default function WarningRoute(): ReactElement {
  const { eventKey } = useLocalSearchParams<{ eventKey: string }>();
  return <WarningScreen eventKey={eventKey} />;
}
