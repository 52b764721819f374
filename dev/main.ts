import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startDevBackend } from './backend/start-dev-backend';
import { openSchema } from './dev-database';
import { checkDatabase, exitWithError } from './prerequisites';
import { startMetro } from './preview/metro';
import { startPreviewServer } from './preview/preview-server';
import { SCENARIO_CITY } from './scenario-names';

/** Fixed with --lan, because a phone build contains the address. */
const LAN_BACKEND_PORT = 3000;

const optionsSchema = z.object({
  port: z.coerce.number().int().min(0).max(65_535).default(8080),
  lan: z.boolean().default(false),
  replay: z.string().optional(),
  'replay-offset-minutes': z.coerce.number().min(0).default(0),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      lan: { type: 'boolean' },
      replay: { type: 'string' },
      'replay-offset-minutes': { type: 'string' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new Error('--lan requires a network interface with an IPv4 address');
  return address;
}

async function main(): Promise<void> {
  const options = parseOptions();
  await checkDatabase();
  const backend = await startDevBackend({
    database: await openSchema('afterflash_dev'),
    ...(options.lan ? { host: findLanAddress(), port: LAN_BACKEND_PORT } : { host: '127.0.0.1', port: 0 }),
  });
  if (options.replay) await backend.startReplay(options.replay, options['replay-offset-minutes']);

  console.log('Bundling the app. The first run takes about a minute.');
  const preview = await startPreviewServer({
    backend,
    port: options.port,
    bundle: { metroUrl: await startMetro() },
  });

  console.log(`\nAfterflash is running at ${preview.url}`);
  console.log(
    options.replay
      ? `Replaying ${options.replay}`
      : `A storm is approaching ${SCENARIO_CITY.name}. Set your home there.`,
  );
  if (options.lan) console.log(`For a phone build: EXPO_PUBLIC_BACKEND_URL=${backend.url}`);
}

// Exiting explicitly runs the 'exit' handler that stops Metro.
process.once('SIGINT', () => process.exit());
process.once('SIGTERM', () => process.exit());
main().catch(exitWithError);
