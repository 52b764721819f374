import { addRingerListener, Mode, removeRingerListener } from 'react-native-volume-manager';

import type { Ringer } from '@/client/thunder/ringer';

export function createNativeRinger(): Ringer {
  return {
    watchMuted: (listener) => {
      // The ringer broadcast is sticky, so Android also delivers the current mode now and after each resume.
      // `status` is unsuitable: it is also true at media volume 0, and no event follows a volume change.
      const subscription = addRingerListener(({ mode }) =>
        listener(mode === Mode.SILENT || mode === Mode.VIBRATE),
      );
      return () => removeRingerListener(subscription);
    },
  };
}
