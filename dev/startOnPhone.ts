// `npm run android`, `npm run ios`: builds the dev entry and starts it against a running `npm run dev`.
// Further arguments go to the React Native CLI.
import { execFileSync, spawnSync } from 'node:child_process';
import { DEV_PORTS, getStackUrls, LOOPBACK_HOST } from './addresses';
import { assertInstalled } from './stack/prerequisites';

const PHONE_PORTS = [
  DEV_PORTS.metro,
  DEV_PORTS.auth,
  DEV_PORTS.firestore,
  DEV_PORTS.functions,
  DEV_PORTS.devServer,
  DEV_PORTS.preview,
];

async function assertStackRunning(): Promise<void> {
  const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
  const { devServerUrl } = getStackUrls({ host, ports: DEV_PORTS });
  try {
    await fetch(`${devServerUrl}/info`);
  } catch {
    throw new Error(`No response from ${devServerUrl}: start "npm run dev" first.`);
  }
}

function listAndroidSerials(): string[] {
  const output = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  return output.match(/^\S+(?=\tdevice\b)/gm) ?? [];
}

/** Forwards each connected device's loopback ports to this machine. */
function reverseAndroidPorts(): void {
  assertInstalled('adb', 'the Android platform tools');
  const serials = listAndroidSerials();
  if (serials.length === 0) {
    throw new Error('adb lists no device: connect a phone or start an emulator.');
  }
  for (const serial of serials) {
    for (const port of PHONE_PORTS) {
      execFileSync('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}

function runReactNative(args: string[]): void {
  const { status } = spawnSync('react-native', [...args, '--no-packager'], {
    env: { ...process.env, DOIRA_DEV_ENTRY: '1' },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

async function startOnPhone([platform, ...cliArgs]: string[]): Promise<void> {
  await assertStackRunning();
  if (platform === 'android') {
    reverseAndroidPorts();
    runReactNative(['run-android', ...cliArgs]);
  } else {
    assertInstalled('xcodebuild', 'Xcode');
    // The installed pods select the entry, and may be those of a release build.
    runReactNative(['run-ios', '--force-pods', ...cliArgs]);
  }
}

startOnPhone(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
