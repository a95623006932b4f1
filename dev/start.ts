// Starts the dev server and Expo. Expo owns the terminal, so its QR code and keys work.
import { spawn } from 'node:child_process';

import 'dotenv/config';

const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
server.on('exit', (exitCode) => {
  if (exitCode) console.error('Guest study still works; sign-in, sync and AI need the server.\n');
});

const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)];
const expo = spawn(process.execPath, expoArguments, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: process.env.PORT },
});
expo.on('exit', (exitCode) => {
  server.kill();
  process.exitCode = exitCode ?? 0;
});
process.on('SIGTERM', () => expo.kill());
