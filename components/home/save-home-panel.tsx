import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useStores } from '@/components/app-context';
import { spacing } from '@/components/theme';
import { Button } from '@/components/ui/button';
import { navigateToStart } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { surfaces } from '@/components/ui/surfaces';
import { Text } from '@/components/ui/text';
import { useScreenPadding } from '@/components/ui/use-screen-padding';
import { areWarningsAvailableAt } from '@/domain/warnings/covered-location';

import type { Pin } from './pin';

export function SaveHomePanel({ pin }: { pin: Pin }): ReactElement {
  const { cityIndex } = useServices();
  const { homeStore, subscriptionStore } = useStores();
  const { paddingBottom } = useScreenPadding();
  const areWarningsOn = useStore(subscriptionStore, (state) => state.status.type === 'on');
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const label = useMemo(() => pin.label ?? cityIndex.describePosition(pin), [cityIndex, pin]);

  function saveHome(): void {
    homeStore
      .getState()
      .saveHome(pin, label)
      .then(navigateToStart, () => setHasSaveFailed(true));
  }

  return (
    <Column gap="md" style={[surfaces.sheet, styles.panel, { paddingBottom }]}>
      <Column gap="xxs">
        <Text variant="caption" color="textMuted">
          Your home
        </Text>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {label}
        </Text>
        {!pin.isApproximate && (
          <Text variant="caption" color="textMuted">
            Drag the pin to your street so that thunder arrives on time. It stays on this phone.
          </Text>
        )}
      </Column>
      {pin.isApproximate && (
        <Notice
          glyph={LocateOff}
          message="This location is approximate. Drag the pin to your street so that thunder arrives on time."
        />
      )}
      {areWarningsOn && !areWarningsAvailableAt(pin) && (
        <Notice glyph={BellOff} message="This home is outside the US, so warnings will turn off." />
      )}
      {hasSaveFailed && (
        <Notice
          glyph={CircleAlert}
          color="danger"
          message="Couldn’t save your home. Free up some storage and try again."
        />
      )}
      <Button label="Save home" onPress={saveHome} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xl },
});
