import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { useSettings, useStores } from '@/components/app-context';
import { Button } from '@/components/ui/button';
import { ListRow, ListSection } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

import { formatLocationPrecision } from './subscription-texts';

/** Explains what is stored before the system asks for any permission. */
export function OptInSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { subscriptionStore } = useStores();
  const { units } = useSettings().settings;

  function turnWarningsOn(shouldFollowPhone: boolean): void {
    onClose();
    void subscriptionStore.getState().turnOn({ shouldFollowPhone });
  }

  return (
    <Sheet title="Get storm warnings" isModal onClose={onClose}>
      <ListSection isRaised>
        <ListRow
          glyph={BellRing}
          title="Even when the app is closed"
          detail="Tornado and severe thunderstorm warnings from the National Weather Service."
        />
        <ListRow
          glyph={LocateFixed}
          title="Only an approximate location"
          detail={`Our server keeps it to ${formatLocationPrecision(units)}, with no name and no history.`}
        />
        <ListRow glyph={Trash2} title="Deleted when you turn it off" />
      </ListSection>
      <Column gap="md">
        <Button label="Follow this phone" glyph={Navigation} onPress={() => turnWarningsOn(true)} />
        <Button
          variant="secondary"
          label="Cover my home only"
          glyph={House}
          onPress={() => turnWarningsOn(false)}
        />
        <Text variant="footnote" color="textMuted" isCentered>
          Next, your phone asks to allow notifications and, to follow you, location access at all times.
        </Text>
      </Column>
    </Sheet>
  );
}
