import type { FastifyInstance } from 'fastify';

import type { WarningList } from '@/domain/warnings/warning';
import { ApiError } from '@/server/api-error';

import { hasPolygon, type ActiveAlerts } from './active-alerts';

export function registerWarningListRoute(
  server: FastifyInstance,
  { activeAlerts, hasAlertSource }: { activeAlerts: ActiveAlerts; hasAlertSource: boolean },
): void {
  server.get('/warnings', async (): Promise<WarningList> => {
    if (!hasAlertSource) throw new ApiError(503, 'not-configured', 'The alert source is not configured');
    const alerts = activeAlerts.getAlerts().filter(hasPolygon);
    return {
      lastSuccessfulPollMs: activeAlerts.getLastSuccessfulPollMs(),
      warnings: alerts.map(({ warning }) => warning),
    };
  });
}
