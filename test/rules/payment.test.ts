import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

const USERS = {
  owner: { role: 'parent', familyId: 'owner', isCarer: false },
  coParent: { role: 'parent', familyId: 'owner', isCarer: false },
  carer: { role: 'parent', familyId: 'owner', isCarer: true },
  stranger: { role: 'parent', familyId: 'stranger', isCarer: false },
  teacher: { role: 'teacher', familyId: 'teacher', isCarer: false },
  staff: { role: 'staff', familyId: 'staff', isCarer: false },
};
const COLLECTIONS = [
  'invoices',
  'purchaseRequests',
  'paymentAttempts',
  'memberships',
];

let environment;

const getCollection = (uid, name) =>
  environment
    .authenticatedContext(uid, { role: USERS[uid].role })
    .firestore()
    .collection(name);

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const rules = readFileSync(
    path.join(PROJECT_DIRECTORY, 'firestore.rules'),
    'utf8',
  );
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: { rules },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    for (const [uid, user] of Object.entries(USERS))
      await firestore.doc(`users/${uid}`).set(user);
    for (const name of COLLECTIONS)
      await firestore.doc(`${name}/stored`).set({ parentId: 'owner' });
  });
});

afterAll(() => environment.cleanup());

describe.each(COLLECTIONS)('writing %s', name => {
  test.each(['owner', 'staff'])('is denied to %s', async uid => {
    const collection = getCollection(uid, name);

    await assertFails(collection.doc('new').set({ parentId: uid }));
    await assertFails(collection.doc('stored').update({ status: 'paid' }));
    await assertFails(collection.doc('stored').delete());
  });
});

describe.each(['invoices', 'purchaseRequests'])('reading %s', name => {
  test.each(['owner', 'coParent', 'staff'])('is allowed to %s', uid =>
    assertSucceeds(getCollection(uid, name).doc('stored').get()),
  );

  test.each(['carer', 'stranger', 'teacher'])('is denied to %s', uid =>
    assertFails(getCollection(uid, name).doc('stored').get()),
  );
});

test.each(['owner', 'staff'])('%s cannot read a payment attempt', uid =>
  assertFails(getCollection(uid, 'paymentAttempts').doc('stored').get()),
);
