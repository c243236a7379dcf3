import { createDevEnvironment } from '../../dev/devSettings';
import { readSettings } from '../../server/src/settings';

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
  expect(() =>
    readSettings({ ...environment, SIGNING_KEY: 'short-secret' }),
  ).toThrow(/^Missing or invalid settings: SIGNING_KEY$/);
});
