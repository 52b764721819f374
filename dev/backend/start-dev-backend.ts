import pLimit from 'p-limit';

import type { DevDatabase } from '@/dev/dev-database';
import { DEFAULT_SCENARIO_NAME, type ScenarioName } from '@/dev/scenario-names';
import type { Clock } from '@/domain/time';

import { createFakeProviders, type FakeProviders } from './fake-providers';
import { loadReplayScript } from './replay-script';
import { createScenarioScript } from './scenarios';
import type { ScriptPlayer } from './script-player';
import { type ScriptedServer, startScriptedServer } from './scripted-server';
import type { StrikeScript } from './strike-script';

interface DevBackendOptions {
  /** Stays open when the backend closes. */
  database: DevDatabase;
  host: string;
  /** 0 selects a free port. */
  port: number;
  publicUrl?: string;
  scenarioName?: ScenarioName;
}

export interface DevBackend extends FakeProviders {
  url: string;
  /** The real time, plus the durations passed to `advanceClock`. */
  clock: Clock;
  /** Also delivers the scenario's strikes of the skipped time, so that the feed has no gap. */
  advanceClock: (durationMs: number) => Promise<void>;
  /** Replaces all strikes and disconnects all clients, as does `startReplay`. */
  startScenario: (name: ScenarioName) => Promise<void>;
  startReplay: (filePath: string, offsetMinutes: number) => Promise<void>;
  emitStrikes: ScriptPlayer['emitStrikes'];
  close: () => Promise<void>;
}

export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const { database, host, port, publicUrl = null, scenarioName = DEFAULT_SCENARIO_NAME } = options;
  let clockOffsetMs = 0;
  const clock = { getNowMs: () => Date.now() + clockOffsetMs };
  const fakes = createFakeProviders(clock, () => server.player.getStormPositions());
  const serverOptions = { pool: database.pool, clock, fakes, host, port, publicUrl };
  let server: ScriptedServer = await startScriptedServer(createScenarioScript(scenarioName), serverOptions);
  const runSerially = pLimit(1);

  /** A restart empties every cache and queue, without a reset function in production code. */
  async function restartServer(script: StrikeScript): Promise<void> {
    await server.close();
    server = await startScriptedServer(script, { ...serverOptions, port: server.port });
  }

  return {
    ...fakes,
    url: `http://${host}:${server.port}`,
    clock,
    advanceClock: (durationMs) => {
      clockOffsetMs += durationMs;
      return runSerially(() => server.player.deliverDueStrikes());
    },
    startScenario: (name) => runSerially(restartServer, createScenarioScript(name)),
    startReplay: async (filePath, offsetMinutes) =>
      runSerially(restartServer, await loadReplayScript(filePath, offsetMinutes)),
    emitStrikes: (requests) => runSerially(() => server.player.emitStrikes(requests)),
    close: () => runSerially(() => server.close()),
  };
}
