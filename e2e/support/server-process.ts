import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';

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
    // Without the developer's variables and .env file, so that no test reaches a real AI service.
    env: {
      NODE_ENV: 'test',
      DOTENV_CONFIG_PATH: devNull,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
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
