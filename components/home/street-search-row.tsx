import Signpost from 'lucide-react-native/icons/signpost';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/components/app-context';
import { Spinner } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';

import type { Pin } from './pin';

const FAILURE_MESSAGES = {
  'not-found': 'No address matches. Choose your town, then drag the pin to your street.',
  failed: 'Street search isn’t available right now. Choose your town, then drag the pin to your street.',
};

/** The only way in which typed text leaves the phone, so the row says who receives it. */
export function StreetSearchRow({
  query,
  onFound,
}: {
  query: string;
  onFound: (pin: Pin) => void;
}): ReactElement {
  const { geocoder } = useServices();
  const [isSearching, setIsSearching] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function searchAddress(): Promise<void> {
    const address = query.trim().replace(/\s+/g, ' ');
    setIsSearching(true);
    const result = await geocoder.geocodeAddress(address);
    setIsSearching(false);
    if (result.status === 'found') onFound({ ...result.position, label: address });
    else setFailureMessage(FAILURE_MESSAGES[result.status]);
  }

  return (
    <PressableRow
      glyph={Signpost}
      color="accent"
      title="Search street addresses"
      detail={
        failureMessage ? (
          <Text variant="caption" color="danger">
            {failureMessage}
          </Text>
        ) : (
          `Sends what you typed to ${Platform.OS === 'android' ? 'Google' : 'Apple'}`
        )
      }
      accessory={isSearching && <Spinner />}
      isDisabled={isSearching}
      onPress={() => void searchAddress()}
    />
  );
}
