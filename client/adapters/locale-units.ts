import { getLocales } from 'expo-localization';

import type { Units } from '@/domain/settings';

export function readLocaleUnits(): Units {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}
