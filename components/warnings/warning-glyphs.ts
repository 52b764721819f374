import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Tornado from 'lucide-react-native/icons/tornado';

import type { WarningEvent } from '@/domain/warnings/warning';

export const WARNING_GLYPHS: Record<WarningEvent, LucideIcon> = {
  'Tornado Warning': Tornado,
  'Severe Thunderstorm Warning': CloudLightning,
};
