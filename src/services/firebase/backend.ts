import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createAuthApi } from './authApi';
import { createBookingApi } from './bookingApi';
import { createFamilyApi } from './familyApi';
import { createFirestoreClient } from './firestoreClient';
import { createFunctionCaller } from './functionCaller';
import { createMembershipApi } from './membershipApi';
import { createNoticeApi } from './noticeApi';
import { createScheduleApi } from './scheduleApi';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that the app reads from or sends to the server. */
export function createBackend({
  auth,
  firestore,
  functions,
}: FirebaseConnection) {
  const client = createFirestoreClient(firestore);
  return {
    callFunction: createFunctionCaller(functions),
    setNetworkEnabled: client.setNetworkEnabled,
    watchReachability: client.watchReachability,
    ...createAuthApi(auth),
    ...createFamilyApi(client),
    ...createScheduleApi(client),
    ...createBookingApi(client),
    ...createMembershipApi(client),
    ...createNoticeApi(client),
  };
}

export type Backend = ReturnType<typeof createBackend>;
