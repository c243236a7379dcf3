// Usage: tsx test/support/withEmulators.ts <command> [arguments]
// Runs the command against Auth and Firestore emulators of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createEmulatorEnvironment, startEmulators } from '../../dev/stack/emulators';
import { getRuntimeDirectory } from '../../dev/stack/paths';
import { findFreeAddress } from './freePorts';

async function runWithEmulators([command, ...args]) {
  const directory = getRuntimeDirectory(`test-${process.pid}`);
  const address = await findFreeAddress();
  const emulators = await startEmulators(directory, address, { hasFunctions: false });
  const env = { ...process.env, ...createEmulatorEnvironment(address) };
  const [exitCode] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
  await emulators.stop();
  rmSync(directory, { recursive: true });
  process.exitCode = exitCode ?? 1;
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
runWithEmulators(process.argv.slice(2));
