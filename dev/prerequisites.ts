import { Client } from 'pg';
import which from 'which';

import { DATABASE_URL } from './dev-database';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export async function checkDatabase(): Promise<void> {
  try {
    const client = new Client({ connectionString: DATABASE_URL, connectionTimeoutMillis: 5000 });
    await client.connect();
    await client.end();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start a PostgreSQL server and set DATABASE_URL to its ` +
        'address, for example:\n  export DATABASE_URL=postgres://user:password@localhost:5432/database',
    );
  }
}

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      `Cannot find Chromium (tried ${commands.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return chromiumPath;
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
