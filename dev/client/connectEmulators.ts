import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseConnection } from '../../src/services/firebase/backend';
import { DEV_PROJECT_ID, DEV_REGION, getStackUrls, type StackAddress } from '../addresses';

export const DEV_FIREBASE_SETTINGS = {
  apiKey: 'dev-api-key',
  projectId: DEV_PROJECT_ID,
  region: DEV_REGION,
};

export function connectEmulators(
  { auth, firestore, functions }: Omit<FirebaseConnection, 'functionsUrl'>,
  address: StackAddress,
): FirebaseConnection {
  const { authUrl, functionsUrl } = getStackUrls(address);
  connectAuthEmulator(auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, address.host, address.ports.firestore);
  connectFunctionsEmulator(functions, address.host, address.ports.functions);
  return { auth, firestore, functions, functionsUrl };
}
