import type { FastifyInstance } from 'fastify';

import type { WarningList } from '@/domain/warnings/warning';
import { NotConfiguredError } from '@/server/api-error';

import { hasPolygon, type ActiveAlerts } from './active-alerts';

export function registerWarningListRoute(
  server: FastifyInstance,
  { activeAlerts, hasAlertSource }: { activeAlerts: ActiveAlerts; hasAlertSource: boolean },
): void {
  server.get('/warnings', async (): Promise<WarningList> => {
    if (!hasAlertSource) throw new NotConfiguredError('alert');
    const alerts = activeAlerts.getAlerts().filter(hasPolygon);
    return {
      lastSuccessfulPollMs: activeAlerts.getLastSuccessfulPollMs(),
      warnings: alerts.map(({ warning }) => warning),
    };
  });
}
