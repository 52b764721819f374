import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { MessageScreen } from '@/components/ui/message-screen';

export function ErrorScreen({ retry }: { retry: () => Promise<void> }): ReactElement {
  return (
    <MessageScreen
      glyph={CloudAlert}
      title="Something went wrong"
      message="Afterflash ran into an unexpected problem. Your home and settings haven’t changed."
    >
      <Button label="Try again" glyph={RotateCw} onPress={() => void retry()} />
    </MessageScreen>
  );
}
