import type { ReactElement } from 'react';

import { useHome } from '@/components/app-context';
import { WelcomeScreen } from '@/components/home/welcome-screen';
import { MapScreen } from '@/components/map/map-screen';

export default function IndexRoute(): ReactElement {
  const home = useHome();
  // A new home has a new id, so the map starts again at its home view.
  return home ? <MapScreen key={home.id} start={{ status: 'home', home }} /> : <WelcomeScreen />;
}
