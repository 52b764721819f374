import type { Units } from '@/domain/settings';
import type { HomeReason } from '@/domain/warnings/covered-location';
import type { OffReason } from '@/domain/warnings/subscription-machine';
import type { SubscriptionStatus } from '@/domain/warnings/subscription-status';

export interface SubscriptionTexts {
  /** The line under the switch's title. */
  summary: string;
  /** The paragraph under the switch. */
  explanation: string;
}

const DELETION_PENDING = 'Your location will be deleted from our server as soon as Afterflash can reach it.';

const OFF_TEXTS: Record<OffReason, SubscriptionTexts> = {
  deleted: {
    summary: 'Off',
    explanation: 'Your location and notification token have been deleted from our server.',
  },
  'notifications-denied': {
    summary: 'Off · notifications not allowed',
    explanation: 'Allow notifications for Afterflash in your phone’s settings, then turn this on again.',
  },
  'permission-revoked': {
    summary: 'Off · notifications were blocked',
    explanation:
      'Warnings turned off when notifications were blocked in your phone’s settings. Allow them there, then turn this on again.',
  },
  'push-unavailable': {
    summary: 'Couldn’t turn on',
    explanation: 'Your phone couldn’t register for notifications. Check your connection and try again.',
  },
  'server-unreachable': {
    summary: 'Couldn’t turn on',
    explanation: 'Our server couldn’t be reached. Check your connection and try again.',
  },
  'not-configured': {
    summary: 'Currently unavailable',
    explanation: 'Our server isn’t set up to send warnings to this phone.',
  },
  'outside-us': {
    summary: 'Warnings available in the US only',
    explanation: 'They come from the US National Weather Service, which covers the states and territories.',
  },
  'storage-failure': {
    summary: 'Couldn’t turn on',
    explanation: 'Free up some storage on your phone and try again.',
  },
};

const HOME_REASON_TEXTS: Record<HomeReason, string> = {
  chosen: '',
  'location-denied': 'To follow this phone, allow location access at all times in its settings.',
  'position-unknown': 'Warnings will follow this phone once its location is known.',
  'phone-outside-us': 'This phone is outside the US, so warnings cover your home.',
};

export const OUTSIDE_US_TEXTS = OFF_TEXTS['outside-us'];

export function formatLocationPrecision(units: Units): string {
  return units === 'km' ? 'about 1\u00A0km' : 'about half a mile';
}

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function describeSubscription(status: SubscriptionStatus, units: Units): SubscriptionTexts {
  const storageNote = `We keep your location to ${formatLocationPrecision(units)} to check for warnings. Turning this off deletes it.`;
  switch (status.type) {
    case 'off': {
      if (status.reason === null) {
        return {
          summary: 'Off',
          explanation:
            'Get notified of tornado and severe thunderstorm warnings, even when the app is closed.',
        };
      }
      const { summary, explanation } = OFF_TEXTS[status.reason];
      // An opt-in that failed on the network has usually stored nothing, so it announces no deletion.
      const announcesDeletion = status.isDeletionPending && status.reason !== 'server-unreachable';
      return { summary, explanation: joinSentences(explanation, announcesDeletion && DELETION_PENDING) };
    }
    case 'turning-on':
      return { summary: 'Turning on…', explanation: storageNote };
    case 'on': {
      const { coveredLocation, hasUpdateFailed } = status;
      return {
        summary: coveredLocation.source === 'phone' ? 'On · following this phone' : 'On · covering home',
        explanation: joinSentences(
          hasUpdateFailed &&
            'Our server couldn’t be reached, so warnings cover the last location it received.',
          coveredLocation.source === 'home' && HOME_REASON_TEXTS[coveredLocation.reason],
          storageNote,
        ),
      };
    }
    case 'turning-off':
      return { summary: 'Turning off…', explanation: 'Deleting your location from our server.' };
    case 'deletion-pending':
      return {
        summary: 'Deletion pending',
        explanation: joinSentences(DELETION_PENDING, 'Warnings may arrive until then.'),
      };
  }
}
