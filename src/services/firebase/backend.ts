import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import { createAuthApi } from './authApi';
import { createBookingApi } from './bookingApi';
import { createCalendarApi } from './calendarApi';
import { createCenterApi } from './centerApi';
import { createFamilyApi } from './familyApi';
import { createFirestoreClient } from './firestoreClient';
import { createFunctionCaller } from './functionCaller';
import { createMaterialApi } from './materialApi';
import { createMembershipApi } from './membershipApi';
import { createMessageApi } from './messageApi';
import { createNoticeApi } from './noticeApi';
import { createPaymentApi } from './paymentApi';
import { createReviewApi } from './reviewApi';
import { createScheduleApi } from './scheduleApi';
import { createTeacherApi } from './teacherApi';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Plus "/name", the address of an HTTP function. */
  functionsUrl: string;
}

/** Everything that the app reads from or sends to the server. */
export function createBackend({ auth, firestore, functions, functionsUrl }: FirebaseConnection) {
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
    ...createReviewApi(client),
    ...createTeacherApi(client),
    ...createMessageApi(client),
    ...createCalendarApi(client),
    ...createMaterialApi(client, auth, functionsUrl),
    ...createCenterApi(client),
    ...createPaymentApi(client),
  };
}

export type Backend = ReturnType<typeof createBackend>;
