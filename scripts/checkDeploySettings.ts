// A predeploy hook. The functions read their settings on first use, so a deploy alone would not reveal a missing one.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { assertDeploySettings } from './deploySettings';

// The Firebase CLI sets GCLOUD_PROJECT, and loads these files in this order.
const filePaths = ['server/.env', `server/.env.${process.env.GCLOUD_PROJECT}`];
const dotenvText = filePaths
  .filter(filePath => existsSync(filePath))
  .map(filePath => readFileSync(filePath, 'utf8'))
  .join('\n');

try {
  assertDeploySettings({ ...parseEnv(dotenvText) });
} catch (error) {
  console.error(`${filePaths.join(', ')}: ${(error as Error).message}`);
  process.exitCode = 1;
}
