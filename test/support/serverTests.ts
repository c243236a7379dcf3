import { toInstant } from '../../domain/time';
import { handleChildEdit, handleProfileEdit } from '../../server/src/services/family/clientEdits';
import { expectActivityCopiesCurrent } from './activityCopies';
import { TestCenter } from './testCenter';

/** Gives each test of the file an empty center whose clock stands at Monday 2027-03-01 09:00. */
export function setUpCenter(options = {}) {
  const center = new TestCenter();
  beforeEach(() => center.start({ now: toInstant('2027-03-01', '09:00'), ...options }));
  afterEach(() => expectActivityCopiesCurrent(center).finally(() => center.stop()));
  return center;
}

/** Resolves to the reason for which `call` was refused, or to 'accepted'. */
export async function getOutcome(call) {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (!error.details) throw error;
    return error.details.reason;
  }
}

async function mergeDocument(center, collectionName, id, fields) {
  const before = await center.readDocument(collectionName, id);
  await center.context.db.collection(collectionName).doc(id).set(fields, { merge: true });
  return [before, await center.readDocument(collectionName, id)];
}

/** Writes a child as the app does, and runs the trigger that follows. */
export async function saveChild(center, childId, fields) {
  await handleChildEdit(
    center.context,
    childId,
    ...(await mergeDocument(center, 'children', childId, fields)),
  );
}

/** Writes a profile as the app does, and runs the trigger that follows. */
export async function saveProfile(center, uid, fields) {
  await handleProfileEdit(
    center.context,
    uid,
    ...(await mergeDocument(center, 'users', uid, fields)),
  );
}
