import type { WarningSource } from '@/client/warnings/warning-source';
import { warningListSchema } from '@/domain/warnings/warning';

import { requestBackend } from './backend-request';

export function createBackendWarningSource(backendUrl: string): WarningSource {
  return {
    fetchWarnings: async () => {
      const response = await requestBackend(`${backendUrl}/warnings`);
      return warningListSchema.parse(await response.json());
    },
  };
}
