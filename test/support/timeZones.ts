import { execFileSync } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

/** Evaluates `expression` in a process with another zone, because Jest cannot change its own. */
export function evaluateInTimeZone(timeZone, expression) {
  const script = `const time = require('./domain/time.ts'); process.stdout.write(String(${expression}))`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}
