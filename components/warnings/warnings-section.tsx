import BellRing from 'lucide-react-native/icons/bell-ring';
import Navigation from 'lucide-react-native/icons/navigation';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { TestNotificationOutcome } from '@/client/warnings/subscription-api';
import { useHome, useServices, useSettings, useShowToast, useStores } from '@/components/app-context';
import { Spinner } from '@/components/ui/icon';
import { ListNote, ListSection, PressableRow } from '@/components/ui/list';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { Home } from '@/domain/home';
import { areWarningsAvailableAt } from '@/domain/warnings/covered-location';
import type { SubscriptionStatus } from '@/domain/warnings/subscription-status';

import { describeSubscription, OUTSIDE_US_TEXTS, type SubscriptionTexts } from './subscription-texts';

const TEST_OUTCOME_MESSAGES: Record<TestNotificationOutcome, string> = {
  sent: 'Sent. It should arrive in a few seconds.',
  'push-failed': 'The notification service didn’t accept it. Try again later.',
  'rate-limited': 'Too many tests in a row. Try again in a minute.',
  'not-subscribed': 'This phone isn’t registered. Turn warnings off and on again.',
  'server-unreachable': 'Couldn’t send it. Check your connection and try again.',
};

function TestNotificationRow(): ReactElement {
  const { subscriptionStore } = useStores();
  const showToast = useShowToast();
  const [isSending, setIsSending] = useState(false);

  async function sendTestNotification(): Promise<void> {
    setIsSending(true);
    showToast(TEST_OUTCOME_MESSAGES[await subscriptionStore.getState().sendTestNotification()]);
    setIsSending(false);
  }

  return (
    <PressableRow
      glyph={Send}
      color="accent"
      title="Send a test notification"
      accessory={isSending && <Spinner />}
      isDisabled={isSending}
      onPress={() => void sendTestNotification()}
    />
  );
}

/** Why warnings cannot be turned on, or null if they can. */
function describeUnavailability(home: Home | null): SubscriptionTexts | null {
  if (!home) return { summary: 'Off', explanation: 'Set a home in the US to get warnings.' };
  return areWarningsAvailableAt(home) ? null : OUTSIDE_US_TEXTS;
}

function isPermissionMissing(status: SubscriptionStatus): boolean {
  if (status.type === 'off')
    return status.reason === 'notifications-denied' || status.reason === 'permission-revoked';
  return (
    status.type === 'on' &&
    status.coveredLocation.source === 'home' &&
    status.coveredLocation.reason === 'location-denied'
  );
}

export function WarningsSection({ onRequestOptIn }: { onRequestOptIn: () => void }): ReactElement {
  const { systemLinks } = useServices();
  const { status, hasStorageFailed, turnOff, setShouldFollowPhone } = useStore(useStores().subscriptionStore);
  const { units } = useSettings().settings;
  const home = useHome();

  const unavailability = status.type === 'off' ? describeUnavailability(home) : null;
  const hasPendingDeletion = status.type === 'off' && status.isDeletionPending;
  const { summary, explanation } =
    unavailability && !hasPendingDeletion ? unavailability : describeSubscription(status, units);
  // The switch shows what the backend has confirmed, while a press reverses what the user last asked for.
  const isConfirmedOn = status.type !== 'off' && status.type !== 'turning-on';
  const isRequestedOn = status.type === 'on' || status.type === 'turning-on';

  return (
    <ListSection title="Warnings (US)">
      <SwitchRow
        glyph={BellRing}
        title="Storm and tornado warnings"
        detail={
          <Text variant="caption" color={status.type === 'on' ? 'accent' : 'textMuted'}>
            {summary}
          </Text>
        }
        isOn={isConfirmedOn}
        isBusy={status.type === 'turning-on' || status.type === 'turning-off'}
        isDisabled={unavailability !== null}
        onChange={() => (isRequestedOn ? void turnOff() : onRequestOptIn())}
      />
      <ListNote>
        {explanation}
        {hasStorageFailed && ' This change couldn’t be saved on your phone. Free up some storage.'}
      </ListNote>
      {isPermissionMissing(status) && (
        <PressableRow
          glyph={Settings}
          color="accent"
          role="link"
          title="Open phone settings"
          onPress={systemLinks.openAppSettings}
        />
      )}
      {status.type === 'on' && (
        <SwitchRow
          glyph={Navigation}
          title="Follow this phone"
          isOn={status.shouldFollowPhone}
          onChange={(shouldFollowPhone) => void setShouldFollowPhone(shouldFollowPhone)}
        />
      )}
      {status.type === 'on' && <TestNotificationRow />}
    </ListSection>
  );
}
