import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useStores } from '@/components/app-context';
import { MapScreen } from '@/components/map/map-screen';
import { UnusableLinkRedirect } from '@/components/share/unusable-link-redirect';
import { parseShareLink } from '@/domain/share/share-link';

export default function StormRoute(): ReactElement {
  const parameters = useLocalSearchParams();
  const link = parseShareLink(parameters, useStores().clock.getNowMs());
  if (link.status === 'unusable') return <UnusableLinkRedirect />;
  // A second link can open while this route is showing.
  return <MapScreen key={JSON.stringify(parameters)} start={link} />;
}
