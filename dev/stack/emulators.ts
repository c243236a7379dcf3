import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues, pick } from 'es-toolkit';
import baseConfig from '../../firebase.dev.json';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type StackAddress } from '../addresses';
import { PROJECT_DIRECTORY } from './paths';
import { assertInstalled } from './prerequisites';
import { startProcess, type RunningProcess } from './processes';

/** Points the Admin SDK at the emulators and keeps Google's libraries from probing outside hosts. */
export function createEmulatorEnvironment({ host, ports }: StackAddress): Record<string, string> {
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.devServer}`,
  };
}

/** Returns variables that stop the Firebase CLI's update, usage and message-of-the-day requests. */
function createOfflineCliEnvironment(
  directory: string,
  { ports }: StackAddress,
): Record<string, string> {
  const configDirectory = path.join(directory, 'config');
  mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    XDG_CONFIG_HOME: configDirectory,
    CLOUD_SECRET_MANAGER_URL: `http://${LOOPBACK_HOST}:${ports.devServer}`,
    VSCODE_WEBHOOK_PORT: String(ports.devServer),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

function writeEmulatorConfig(directory: string, { host, ports }: StackAddress): void {
  const listeners = mapValues(
    pick(ports, ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks']),
    port => ({ host, port }),
  );
  const firestore = { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket };
  const config = { ...baseConfig, emulators: { ...baseConfig.emulators, ...listeners, firestore } };
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(config));

  // The CLI refuses a rules file outside the directory of its configuration.
  const rulesPath = path.join(directory, baseConfig.firestore.rules);
  rmSync(rulesPath, { force: true });
  symlinkSync(path.join(PROJECT_DIRECTORY, baseConfig.firestore.rules), rulesPath);
}

/** Starts Auth and Firestore and, with `hasFunctions`, the package in `<directory>/functions`. */
export async function startEmulators(
  directory: string,
  address: StackAddress,
  { hasFunctions }: { hasFunctions: boolean },
): Promise<RunningProcess> {
  assertInstalled('java', 'Java 17');
  assertInstalled('firebase', 'the Firebase CLI 14.27');
  mkdirSync(directory, { recursive: true });
  writeEmulatorConfig(directory, address);

  const logPath = path.join(directory, 'emulators.log');
  const services = hasFunctions ? 'auth,firestore,functions' : 'auth,firestore';
  const emulators = startProcess(
    'firebase',
    ['emulators:start', '--only', services, '--project', DEV_PROJECT_ID],
    logPath,
    {
      cwd: directory,
      env: {
        ...process.env,
        ...createEmulatorEnvironment(address),
        ...createOfflineCliEnvironment(directory, address),
        // Each concurrent call otherwise gets a worker process of its own.
        FUNCTIONS_EMULATOR_PARALLEL: '8',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );

  const log = await emulators.waitForOutput('All emulators ready');
  if (hasFunctions && !log.includes('Loaded functions definitions')) {
    await emulators.stop();
    throw new Error(`The functions failed to load; see ${logPath}`);
  }
  return emulators;
}
