import { MINUTE_MS } from '@/domain/time';

import { isWarningExpired, type Warning, type WarningList } from './warning';

/** A cancelled warning is only removed from the list, but so is one that the source omits by mistake. */
export type WarningStatus = 'in-effect' | 'unlisted' | 'expired';

/** The source's caches can omit a new warning for this long. */
const MAX_LISTING_DELAY_MS = 3 * MINUTE_MS;

export function getWarningStatus(
  warning: Warning,
  currentList: WarningList | null,
  nowMs: number,
): WarningStatus {
  if (isWarningExpired(warning, nowMs)) return 'expired';
  if (!currentList || currentList.warnings.some(({ eventKey }) => eventKey === warning.eventKey))
    return 'in-effect';
  const ageAtPollMs = (currentList.lastSuccessfulPollMs ?? 0) - Date.parse(warning.effective);
  return ageAtPollMs > MAX_LISTING_DELAY_MS ? 'unlisted' : 'in-effect';
}
