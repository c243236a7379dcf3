import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { doc, getDocFromServer, setLogLevel } from 'firebase/firestore';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore as getAdminFirestore } from 'firebase-admin/firestore';
import { createDatabase } from '../../server/src/database/database';
import { revokeAccess } from '../../server/src/services/family/familyAdults';
import { createBackend } from '../../src/services/firebase/backend';
import { createFirestoreClient } from '../../src/services/firebase/firestoreClient';
import { ACCOUNTS, buildAccountUser } from './rulesFixtures';
import { readProjectFile } from './sourceFiles';

/** Resolves to 'allowed' or 'denied'. Any other error of `request` rejects. */
export async function getVerdict(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}

export async function readFirstValue(watch) {
  let unsubscribe;
  try {
    return await new Promise((resolve, reject) => {
      unsubscribe = watch(resolve, reject);
    });
  } finally {
    unsubscribe();
  }
}

function seedAccountsAndClass(db) {
  const batch = db.batch();
  for (const [uid, { user }] of Object.entries(ACCOUNTS)) {
    if (user) batch.set(db.collection('users').doc(uid), buildAccountUser(uid));
  }
  revokeAccess({ db }, batch, buildAccountUser('revokedAdult'), 'owner');
  batch.set(db.collection('sessions').doc('class1'), { teacherId: 'teacher' });
  batch.set(db.collection('rosters').doc('class1'), { parentIds: { child1: 'owner' } });
  return batch.commit();
}

/**
 * Loads firestore.rules into a project of the file's own. The accounts, `class1` and its roster
 * are restored before each test. An `actor` is an element of `ACTORS`.
 */
export function setUpRules() {
  const projectId = `demo-${randomUUID()}`;
  let environment, adminApp, db;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    // Rejects if no emulator is configured, so the Admin SDK below cannot contact a real project.
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readProjectFile('firestore.rules') },
    });
    adminApp = initializeApp({ projectId }, projectId);
    db = createDatabase(getAdminFirestore(adminApp));
  });
  beforeEach(() => seedAccountsAndClass(db));
  afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminApp)]));

  const getFirestore = memoize(actor =>
    actor === 'signedOut'
      ? environment.unauthenticatedContext().firestore()
      : environment.authenticatedContext(actor, { role: ACCOUNTS[actor].claim }).firestore(),
  );

  return {
    getFirestore,
    getBackend: actor => createBackend({ firestore: getFirestore(actor) }),
    /** Writes with the server's rights. */
    seedDocument: (collectionName, id, fields) => db.collection(collectionName).doc(id).set(fields),
    removeDocument: (collectionName, id) => db.collection(collectionName).doc(id).delete(),
    /** Creates or merges a document as the app does, and resolves to the verdict. */
    trySave: (actor, collectionName, id, fields) =>
      getVerdict(
        createFirestoreClient(getFirestore(actor)).saveDocument(collectionName, id, fields),
      ),
    tryGet: (actor, collectionName, id) =>
      getVerdict(getDocFromServer(doc(getFirestore(actor), collectionName, id))),
  };
}
