import { DEV_PROJECT_ID, getStackUrls } from '../../dev/addresses';
import { TestCenter } from './testCenter';

export const getTestAddress = () => JSON.parse(process.env.TEST_STACK_ADDRESS);

export const getTestUrls = () => getStackUrls(getTestAddress());

/** Empties the stack that `startTestStack` started, and serves the fakes that its functions call. */
export async function startStackCenter() {
  const { firestoreUrl, authUrl, functionsUrl } = getTestUrls();
  await fetch(
    `${firestoreUrl}/emulator/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  await fetch(`${authUrl}/emulator/v1/projects/${DEV_PROJECT_ID}/accounts`, { method: 'DELETE' });
  return new TestCenter().start({
    projectId: DEV_PROJECT_ID,
    port: getTestAddress().ports.devServer,
    functionsUrl,
  });
}
