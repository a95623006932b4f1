import { spawn } from 'node:child_process';
import { once } from 'node:events';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends `signal` and resolves to the exit code. */
  stopServer: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a server entry point in its own process, on a free loopback port. */
export async function spawnServer(
  environment: { DATABASE_URL: string } & Record<string, string>,
  entryPoint = 'dev/server/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exit = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));

  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => {
      const loggedPort = /"port":(\d+)/.exec(chunk.toString())?.[1];
      if (loggedPort) resolve(loggedPort);
    });
    child.on('close', () => reject(new Error(`${entryPoint} exited: ${errorOutput}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid ?? NaN,
    async stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
