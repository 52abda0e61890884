import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import { DEMO_EMAIL, seedDemoAccount } from '../demo/seedDemoAccount';
import {
  DATA_DIRECTORY,
  DATABASE_URL,
  EXPO_ENVIRONMENT,
  PYTHON_ENVIRONMENT,
  PYTHON_PATH,
  ROOT_DIRECTORY,
} from './environment';
import { waitUntilHealthy } from './network';
import { assertPortIsFree, assertServerPrerequisites, exitWithMessage } from './prerequisites';

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' }, 'server-only': { type: 'boolean' } } });
const hasApp = !options['server-only'];
const serverPort = Number(process.env.PORT ?? 8000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const host = options.phone ? getLanAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${serverPort}`;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  return (
    process.env.LAN_ADDRESS ??
    lanAddress ??
    exitWithMessage("This computer has no LAN address. Connect it to the phone's network, or set LAN_ADDRESS.")
  );
}

const serverCommand: ConcurrentlyCommandInput = {
  name: 'server',
  command: `"${PYTHON_PATH}" -m stand_in_server`,
  env: { ...PYTHON_ENVIRONMENT, DATA_DIRECTORY, DATABASE_URL, HOST: host, PORT: serverPort, PUBLIC_URL: apiUrl },
};

const metroCommand: ConcurrentlyCommandInput = {
  name: 'app',
  command: `expo start dev --go --port ${metroPort} --host ${options.phone ? 'lan' : 'localhost'}`,
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
};

function printInstructions(): void {
  const appLine = options.phone
    ? `Open in Expo Go:  exp://${host}:${metroPort}`
    : `Open the app:     http://localhost:${metroPort}`;
  console.log(
    [
      '',
      ...(hasApp ? [appLine] : []),
      `API:              ${apiUrl}`,
      `Test logins:      empty@example.com, ${DEMO_EMAIL}`,
      'Sign-in codes are printed here. Ctrl-C stops everything.',
      '',
    ].join('\n'),
  );
}

async function start(): Promise<void> {
  assertServerPrerequisites();
  await assertPortIsFree(serverPort, 'PORT');
  if (hasApp) await assertPortIsFree(metroPort, 'METRO_PORT');

  const { result } = concurrently(hasApp ? [serverCommand, metroCommand] : [serverCommand], {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['success', 'failure'],
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await waitUntilHealthy(`${apiUrl}/health`);
  await seedDemoAccount(apiUrl, DATA_DIRECTORY).catch((error: unknown) =>
    console.error(`The files of ${DEMO_EMAIL} were not added: ${String(error)}`),
  );
  if (hasApp) await waitUntilHealthy(`http://localhost:${metroPort}/status`);
  printInstructions();
}

void start();
