import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createDevEnvironment } from '../../dev/devSettings';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import { readSettings, SETTING_NAMES } from '../../server/src/settings';

const environment = createDevEnvironment({
  devServerUrl: 'http://127.0.0.1:1',
  functionsUrl: 'http://127.0.0.1:2',
});

test('a missing setting is named', () => {
  expect(() => readSettings({ ...environment, CRM_URL: undefined })).toThrow(
    'Missing or invalid settings: CRM_URL',
  );
});

test('an invalid secret is named without its value', () => {
  expect(() => readSettings({ ...environment, SIGNING_KEY: 'short-secret' })).toThrow(
    /^Missing or invalid settings: SIGNING_KEY$/,
  );
});

test('a blank value counts as unset', () => {
  const settings = readSettings({ ...environment, PAYME_VAT_PERCENT: '', SMS_HOURLY_BUDGET: ' ' });

  expect(settings.PAYME_VAT_PERCENT).toBeUndefined();
  expect(settings.SMS_HOURLY_BUDGET).toBe(200);
});

test('server/.env.example describes every setting', () => {
  const example = readFileSync(path.join(PROJECT_DIRECTORY, 'server/.env.example'), 'utf8');
  const describedNames = [...example.matchAll(/^(?:# )?([A-Z_]+)[= ]/gm)].map(([, name]) => name);

  expect(describedNames).toEqual(expect.arrayContaining(SETTING_NAMES));
});
