import type { FastifyInstance } from 'fastify';

import type { DevBackend } from '@/dev/backend/start-dev-backend';
import { backendCommandSchema, type BackendCommand, type BackendControlState } from '@/dev/backend-commands';

import type { BackendProxy } from './backend-proxy';

/** The routes that the dev panel calls. */
export function registerControlRoutes(
  server: FastifyInstance,
  backend: DevBackend,
  proxy: BackendProxy,
): void {
  const state: BackendControlState = { selectedValues: {}, sentPushes: backend.pushSender.sentPushes };

  function runCommand(command: BackendCommand): unknown {
    switch (command.name) {
      case 'scenario':
        return backend.startScenario(command.value);
      case 'network':
        return proxy.setOffline(command.value === 'offline');
      case 'alerts':
        return backend.alertSource.setFailing(command.value === 'failure');
      case 'radar':
        return backend.radarProvider.setOutcome(command.value);
      case 'wind':
        return backend.windProvider.setOutcome(command.value);
      case 'rain':
        return backend.rainProvider.setOutcome(command.value);
      case 'emit-strike':
        return backend.emitStrikes([command.position]);
      case 'issue-warning':
        return backend.alertSource.issueWarning(command);
      case 'clear-warnings':
        return backend.alertSource.clearWarnings();
    }
  }

  server.get('/controls', () => state);
  server.post('/controls', async (request) => {
    const command = backendCommandSchema.parse(request.body);
    await runCommand(command);
    if ('value' in command) state.selectedValues[command.name] = command.value;
    return state;
  });
}
