import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 5 * 60_000;

export interface RunningProcess {
  /** Resolves with the log once it contains `text`. Rejects if the process exits first. */
  waitForOutput(text: string): Promise<string>;
  stop(): Promise<void>;
}

const runningProcesses = new Set<RunningProcess>();

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(runningProcess => runningProcess.stop()));
}

export function startProcess(
  command: string,
  args: string[],
  logPath: string,
  options: SpawnOptions,
): RunningProcess {
  const logFile = openSync(logPath, 'w');
  // Detached, so Ctrl-C reaches only us: a second SIGINT makes the Firebase CLI orphan its Java process.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', logFile, logFile],
  });
  const exit = once(child, 'exit');
  const interruptChild = () => child.killed || child.kill('SIGINT');
  process.once('exit', interruptChild);

  const runningProcess: RunningProcess = {
    async waitForOutput(text) {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (child.exitCode === null && child.signalCode === null && Date.now() < deadline) {
        const log = readFileSync(logPath, 'utf8');
        if (log.includes(text)) return log;
        await delay(POLL_INTERVAL_MS);
      }
      throw new Error(`${command} did not start; see ${logPath}`);
    },
    async stop() {
      interruptChild();
      await exit;
    },
  };
  runningProcesses.add(runningProcess);
  return runningProcess;
}
