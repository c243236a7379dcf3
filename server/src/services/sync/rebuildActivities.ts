import { forEachAsync, isEqual } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';
import type { Activity, ChildActivity } from '../../../../domain/family/activity';
import type { Context } from '../../context';
import { commitOrConflict, ConflictError, setIfUnchanged } from '../../database/optimisticWrites';
import { readPages } from '../../database/reads';
import { isTombstone } from '../payment/paidMembership';

const PAGE_SIZE = 200;
const WRITE_CONCURRENCY = 10;

interface StoredVersion {
  document: Required<ChildActivity>;
  updateTime: Timestamp;
}

async function readStoredVersions({ db }: Context): Promise<Map<string, StoredVersion>> {
  const versions = new Map<string, StoredVersion>();
  for await (const snapshots of readPages(db.collection('childActivities'), PAGE_SIZE)) {
    for (const snapshot of snapshots) {
      const document = { bookings: {}, memberships: {}, ...snapshot.data() };
      versions.set(snapshot.id, { document, updateTime: snapshot.updateTime });
    }
  }
  return versions;
}

function buildDocuments({ bookings, memberships }: Activity): Map<string, ChildActivity> {
  const documents = new Map<string, Required<ChildActivity>>();
  function getDocument({ childId, parentId }: { childId: string; parentId: string }) {
    const document = documents.get(childId) ?? {
      id: childId,
      parentId,
      bookings: {},
      memberships: {},
    };
    documents.set(childId, document);
    return document;
  }

  for (const booking of bookings) getDocument(booking).bookings[booking.id] = booking;
  for (const membership of memberships.filter(stored => !isTombstone(stored))) {
    getDocument(membership).memberships[membership.id] = membership;
  }
  return documents;
}

/** Stores `document`, or deletes without one, unless the stored version is no longer that of `updateTime`. */
async function replaceDocument(
  { db }: Context,
  childId: string,
  updateTime: Timestamp | undefined,
  document: ChildActivity | undefined,
): Promise<void> {
  const ref = db.collection('childActivities').doc(childId);
  const batch = db.batch();
  if (document) setIfUnchanged(batch, { ref, updateTime }, document);
  else batch.delete(ref, { lastUpdateTime: updateTime });
  try {
    await commitOrConflict(batch);
  } catch (error) {
    if (!(error instanceof ConflictError)) throw error;
  }
}

/**
 * Makes `childActivities` equal to the result of `readActivity`, and returns that result. This drops
 * the copies of history and repairs any other difference. A child that changes meanwhile is skipped.
 */
export async function rebuildActivities(
  context: Context,
  readActivity: () => Promise<Activity>,
): Promise<Activity> {
  // In this order, a write that `readActivity` misses also fails the precondition.
  const storedVersions = await readStoredVersions(context);
  const activity = await readActivity();
  const expectedDocuments = buildDocuments(activity);

  const outdatedIds = [...new Set([...storedVersions.keys(), ...expectedDocuments.keys()])].filter(
    id => !isEqual(storedVersions.get(id)?.document, expectedDocuments.get(id)),
  );
  await forEachAsync(
    outdatedIds,
    id =>
      replaceDocument(context, id, storedVersions.get(id)?.updateTime, expectedDocuments.get(id)),
    { concurrency: WRITE_CONCURRENCY },
  );
  return activity;
}
