import { readSettings, SECRET_NAMES } from '../server/src/settings';

// Secrets are in Secret Manager, where the Firebase CLI checks that they exist.
const SECRET_PLACEHOLDERS = Object.fromEntries(SECRET_NAMES.map(name => [name, 'x'.repeat(32)]));

/** Throws unless `environment`, the content of the server's .env files, is complete and holds no secret. */
export function assertDeploySettings(environment: Record<string, unknown>): void {
  const secretNames = SECRET_NAMES.filter(name => name in environment);
  if (secretNames.length > 0) {
    throw new Error(
      `Secrets in a .env file: ${secretNames.join(', ')}. Remove them and run "firebase functions:secrets:set".`,
    );
  }
  readSettings({ ...environment, ...SECRET_PLACEHOLDERS });
  if (!environment.SERVER_REGION) throw new Error('Missing setting: SERVER_REGION');
}
