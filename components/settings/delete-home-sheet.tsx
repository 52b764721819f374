import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useHome, useShowToast, useStores } from '@/components/app-context';
import { Button } from '@/components/ui/button';
import { navigateToStart } from '@/components/ui/navigation';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

export function DeleteHomeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { homeStore, subscriptionStore } = useStores();
  const home = useHome();
  const showToast = useShowToast();
  const areWarningsOn = useStore(subscriptionStore, (state) => state.status.type === 'on');

  function deleteHome(): void {
    homeStore
      .getState()
      .deleteHome()
      .then(navigateToStart, () => showToast('Couldn’t delete your home. Try again.'));
  }

  return (
    <Sheet title="Delete your home?" overline={home?.label} isModal onClose={onClose}>
      <Text color="textSecondary">
        It will be removed from this phone, and you’ll start again from the first screen.
        {areWarningsOn &&
          ' Warnings will turn off, and your approximate location will be deleted from our server.'}
      </Text>
      <Column gap="md">
        <Button variant="destructive" glyph={Trash2} label="Delete home" onPress={deleteHome} />
        <Button variant="secondary" label="Keep it" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
