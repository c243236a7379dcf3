// `npm run dev`: the emulators, the fakes, the browser preview and Metro.
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { createServer as createViteServer } from 'vite';
import { createContext } from '../server/src/context';
import { readSettings } from '../server/src/settings';
import {
  DEV_PORTS,
  DEV_PROJECT_ID,
  getStackUrls,
  LOOPBACK_HOST,
  type StackAddress,
} from './addresses';
import { createDevEnvironment } from './devSettings';
import { loadSampleCenter } from './sample/loadSampleCenter';
import { SAMPLE_LOGINS } from './sample/logins';
import { SCHEDULED_FUNCTIONS } from './server/controls';
import { createDevServer, runScheduledFunction } from './server/devServer';
import { createFakeServices } from './server/fakeServices';
import { startHttpServer } from './server/listen';
import { createEmulatorEnvironment, startEmulators } from './stack/emulators';
import { buildFunctions, DEV_FUNCTIONS_ENTRY } from './stack/functionsBuild';
import { getRuntimeDirectory, PROJECT_DIRECTORY } from './stack/paths';
import { assertPortsFree } from './stack/prerequisites';
import { createPreviewConfig } from './stack/preview';
import { startProcess, stopAllProcesses } from './stack/processes';

const address: StackAddress = { host: process.env.DEV_HOST ?? LOOPBACK_HOST, ports: DEV_PORTS };
const urls = getStackUrls(address);
const directory = getRuntimeDirectory('dev');

async function startMetro(): Promise<void> {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/react-native');
  const args = [
    'start',
    '--no-interactive',
    '--host',
    address.host,
    '--port',
    String(address.ports.metro),
  ];
  // Without RNDT_DEV, Metro downloads the DevTools desktop shell. DevTools opens in a browser instead.
  const options = { cwd: PROJECT_DIRECTORY, env: { ...process.env, RNDT_DEV: '1' } };
  await startProcess(cliPath, args, path.join(directory, 'metro.log'), options).waitForOutput(
    'Welcome to Metro',
  );
}

async function startPreview(): Promise<void> {
  const server = await createViteServer(createPreviewConfig(directory, address, 'development'));
  await server.listen();
}

function printSummary(): void {
  const logins = Object.values(SAMPLE_LOGINS).map(
    ({ role, phone, description }) => `  ${phone}  ${role}: ${description}`,
  );
  console.log(
    [
      `\nDoira is running at ${urls.appUrl}\n`,
      `Test logins (the code appears in the dev panel and at ${urls.devServerUrl}/sms):`,
      ...logins,
      `\nAll addresses: ${urls.devServerUrl}/info`,
      `Logs: ${path.relative(PROJECT_DIRECTORY, directory)}. Press Ctrl-C to stop.`,
    ].join('\n'),
  );
}

async function startStack(): Promise<void> {
  await assertPortsFree(address);
  mkdirSync(directory, { recursive: true });
  console.log('Starting the emulators…');

  let isReady = false;
  const fakes = createFakeServices(Date.now);
  const environment = createDevEnvironment(urls);
  await startHttpServer(
    createDevServer(address, fakes, () => isReady),
    address.host,
    address.ports.devServer,
  );
  const functionsBuild = await buildFunctions(directory, DEV_FUNCTIONS_ENTRY, environment);
  await functionsBuild.watch();
  await Promise.all([
    startEmulators(directory, address, { hasFunctions: true }),
    startMetro(),
    startPreview(),
  ]);

  console.log('Loading the sample center…');
  Object.assign(process.env, createEmulatorEnvironment(address));
  const context = createContext(
    initializeApp({ projectId: DEV_PROJECT_ID }),
    readSettings(environment),
    Date.now,
  );
  await loadSampleCenter(
    { ...context, logger: { ...context.logger, info: () => {} } },
    fakes.crm,
    urls.appUrl,
  );

  for (const { name, intervalMs } of SCHEDULED_FUNCTIONS) {
    setInterval(() => void runScheduledFunction(address, name).catch(console.error), intervalMs);
  }
  isReady = true;
  printSummary();
}

async function stopStack(exitCode: number): Promise<void> {
  await stopAllProcesses();
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stopStack(0));

startStack().catch((error: Error) => {
  console.error(error.message);
  return stopStack(1);
});
