import { gunzipSync, gzipSync } from 'node:zlib';
import { chunk, range, uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { User } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import { MAX_BATCH_SIZE } from '../../database/database';
import { readByIds, readQuery } from '../../database/reads';
import { MISSING_FINGERPRINT, STALE_FINGERPRINT, type Fingerprints } from './fingerprints';

// A Firestore document holds less than 1 MiB.
const CHUNK_BYTES = 900_000;

export interface LinkedChild {
  childId: string;
  parentId: string;
  sharedNotes?: string;
}

export interface IndexedFamily {
  fingerprint: string;
  ownerId: string;
  /** By CRM child id. */
  children: Record<string, LinkedChild>;
}

/**
 * What sync remembers between runs, so that an unchanged row costs no Firestore read.
 * It is a cache: without it, the next sync compares everything and builds it again.
 */
export interface SyncIndex {
  /** False until a sync has compared everything once. */
  isComplete: boolean;
  /** The phone number of each user who has signed in, by uid. */
  phones: Record<string, string>;
  /** By CRM family id. */
  families: Record<string, IndexedFamily>;
  /** By collection name. */
  fingerprints: Record<string, Fingerprints>;
  finishedTaskKeys: string[];
}

export interface OpenSyncIndex {
  index: SyncIndex;
  /** Marks that `index` already reflects. */
  absorbedMarks: DocumentReference<unknown>[];
  /** Stores the index if it changed, then deletes `absorbedMarks`. */
  saveIndex(): Promise<void>;
}

function indexUsers(index: SyncIndex, users: readonly User[]): void {
  for (const user of users) {
    if (user.firstSignInAt !== null) index.phones[user.id] = user.phone;
    // Indexed before its first pull, so that sync notices if the desk merges it away meanwhile.
    if (user.crmId) {
      index.families[user.crmId] ??= {
        fingerprint: STALE_FINGERPRINT,
        ownerId: user.id,
        children: {},
      };
    }
  }
}

export async function reindexAllUsers(context: Context, index: SyncIndex): Promise<void> {
  index.phones = {};
  indexUsers(index, await readQuery(context.db.collection('users')));
}

async function absorbMarks(
  context: Context,
  index: SyncIndex,
  paths: readonly string[],
): Promise<void> {
  const markedUserIds = new Set<string>();
  for (const [collectionName = '', id = ''] of uniq(paths).map(path => path.split('/'))) {
    if (collectionName === 'users') markedUserIds.add(id);
    else (index.fingerprints[collectionName] ??= {})[id] = STALE_FINGERPRINT;
  }

  for (const userId of markedUserIds) delete index.phones[userId];
  indexUsers(index, await readByIds(context.db.collection('users'), [...markedUserIds]));
  for (const family of Object.values(index.families)) {
    if (markedUserIds.has(family.ownerId) && family.fingerprint !== MISSING_FINGERPRINT) {
      family.fingerprint = STALE_FINGERPRINT;
    }
  }
}

/** Loads the index and applies the pending marks to it. The caller must hold the sync lease. */
export async function openSyncIndex(context: Context): Promise<OpenSyncIndex> {
  const { db } = context;
  const [chunks, marks] = await Promise.all([
    db.collection('syncIndexChunks').get(),
    db.collection('syncMarks').get(),
  ]);
  const storedJson = chunks.empty
    ? undefined
    : gunzipSync(Buffer.concat(chunks.docs.map(snapshot => snapshot.data().bytes))).toString();
  const index: SyncIndex = storedJson
    ? (JSON.parse(storedJson) as SyncIndex)
    : { isComplete: false, phones: {}, families: {}, fingerprints: {}, finishedTaskKeys: [] };
  await absorbMarks(
    context,
    index,
    marks.docs.flatMap(snapshot => snapshot.data().paths),
  );

  const absorbedMarks: DocumentReference<unknown>[] = marks.docs.map(snapshot => snapshot.ref);

  async function writeChunks(bytes: Buffer): Promise<void> {
    const offsets = range(0, bytes.length, CHUNK_BYTES);
    const batch = db.batch();
    offsets.forEach((offset, chunkIndex) => {
      const reference = db.collection('syncIndexChunks').doc(String(chunkIndex).padStart(3, '0'));
      batch.set(reference, { bytes: bytes.subarray(offset, offset + CHUNK_BYTES) });
    });
    chunks.docs.slice(offsets.length).forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
  }

  async function saveIndex(): Promise<void> {
    const json = JSON.stringify(index);
    if (json !== storedJson) await writeChunks(gzipSync(json));
    for (const markBatch of chunk(absorbedMarks, MAX_BATCH_SIZE)) {
      const batch = db.batch();
      markBatch.forEach(mark => batch.delete(mark));
      await batch.commit();
    }
  }

  return { index, absorbedMarks, saveIndex };
}
