import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves to the next match of `pattern` in the server's output. Rejects if the server exits first. */
  waitForOutput: (pattern: RegExp) => Promise<RegExpExecArray>;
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

  function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      child.stdout.on('data', (chunk: Buffer) => {
        const match = pattern.exec(chunk.toString());
        if (match) resolve(match);
      });
      child.on('close', () => reject(new Error(`${entryPoint} exited: ${errorOutput}`)));
    });
  }

  const [, port] = await waitForOutput(/"port":(\d+)/);
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid ?? NaN,
    waitForOutput,
    async stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
