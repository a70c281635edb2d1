import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import accounts from '../accounts.json';
import { buildServeCommand, buildServerEnvironment, PREPARE_COMMAND, PYTHON } from './server';

const API_PORT = 8000;
const PREVIEW_PORT = 8081;
const PHONE_PORT = 8082;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const entry = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return entry?.address ?? exitWithError('--lan needs a network interface with an IPv4 address.');
}

if (!existsSync(PYTHON)) {
  exitWithError("The server's packages are missing: run `poetry -C server install`.");
}

const isLan = process.argv.includes('--lan');
const host = isLan ? findLanAddress() : 'localhost';
const apiUrl = `http://${host}:${API_PORT}`;
const serverEnvironment = { ...process.env, ...buildServerEnvironment(apiUrl) };
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };
const hostOption = isLan ? '--lan' : '--localhost';

const { status } = spawnSync(PREPARE_COMMAND, {
  shell: true,
  stdio: 'inherit',
  env: serverEnvironment,
});
if (status !== 0) process.exit(1);

console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(`Phone            http://${host}:${PHONE_PORT} (open it in a development build)`);
console.log(`API              ${apiUrl}`);
console.table(accounts);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${buildServeCommand(isLan ? '0.0.0.0' : '127.0.0.1', API_PORT)} --reload`,
      env: serverEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --port ${PREVIEW_PORT} ${hostOption}`,
      env: expoEnvironment,
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${PHONE_PORT} ${hostOption}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ],
  { killOthersOn: ['failure'] },
);
result.catch(() => process.exit(1));
