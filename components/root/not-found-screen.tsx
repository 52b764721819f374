import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { navigateToStart } from '@/components/ui/navigation';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      glyph={Compass}
      title="This link leads nowhere"
      message="It may be incomplete, or meant for a newer version of Afterflash."
    >
      <Button label="Open the map" onPress={navigateToStart} />
    </MessageScreen>
  );
}
