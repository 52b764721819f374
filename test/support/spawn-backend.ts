import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs server/main.ts on a free loopback port. It inherits no provider variable, so it contacts no real service. */
export function spawnBackend(variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { NODE_ENV: 'production', PATH: process.env.PATH, HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  const logLines: string[] = [];
  /** Resolves to null if a signal ended the process. */
  const exitCode = once(child, 'close').then(() => child.exitCode);

  const url = new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const address = /Server listening at ([^"]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    void exitCode.then((code) =>
      reject(new Error(`The backend exited with code ${code}: ${logLines.join('\n')}`)),
    );
  });

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  return { processId: child.pid, url, logLines, stopProcess };
}
