import { omit } from 'es-toolkit';
import { DEV_PORTS, getStackUrls, LOOPBACK_HOST } from '../../../dev/addresses';
import { createDevEnvironment } from '../../../dev/devSettings';
import { assertDeploySettings } from '../../../scripts/deploySettings';
import { SECRET_NAMES } from '../../../server/src/settings';

const urls = getStackUrls({ host: LOOPBACK_HOST, ports: DEV_PORTS });
const settings = {
  ...omit(createDevEnvironment(urls), SECRET_NAMES),
  SERVER_REGION: 'europe-west3',
};

test('accepts complete settings without secrets', () => {
  expect(() => assertDeploySettings(settings)).not.toThrow();
});

test.each(['CRM_URL', 'SERVER_REGION'])('names an empty %s', name => {
  expect(() => assertDeploySettings({ ...settings, [name]: '' })).toThrow(name);
});

test('refuses a secret in a .env file', () => {
  expect(() => assertDeploySettings({ ...settings, CRM_TOKEN: 'token' })).toThrow(
    'Secrets in a .env file: CRM_TOKEN.',
  );
});
