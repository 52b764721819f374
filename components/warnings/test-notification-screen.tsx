import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';
import { navigateBack } from '@/components/ui/navigation';

export function TestNotificationScreen(): ReactElement {
  return (
    <MessageScreen
      glyph={BellRing}
      title="Notifications are working"
      message="This was only a test. A real tornado or severe thunderstorm warning arrives the same way, even when Afterflash is closed."
    >
      <Button label="Done" onPress={navigateBack} />
    </MessageScreen>
  );
}
