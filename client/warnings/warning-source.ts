import type { WarningList } from '@/domain/warnings/warning';

export interface WarningSource {
  /** The warnings in effect in the whole US. The request carries no location. Rejects on any failure. */
  fetchWarnings: () => Promise<WarningList>;
}
