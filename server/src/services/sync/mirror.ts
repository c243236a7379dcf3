import { chunk, forEachAsync, isEqual, union } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { readPages } from '../../database/reads';
import { addNotice, type NoticeDraft } from '../notice/notices';
import {
  computeFingerprint,
  MISSING_FINGERPRINT,
  STALE_FINGERPRINT,
  type Fingerprints,
} from './fingerprints';
import type { OpenSyncIndex } from './syncIndex';
import { addSyncMark } from './syncMarks';

const AUDIT_PAGE_SIZE = 2000;
const DOCUMENTS_PER_TRANSACTION = 200;
const TRANSACTION_CONCURRENCY = 4;

interface Identified {
  id: string;
}

export interface DocumentChange<Document> {
  reference: DocumentReference<Document>;
  stored: Document | undefined;
  /** Undefined if the document is deleted. */
  next: Document | undefined;
}

/** How one Firestore collection follows the CRM's rows. */
export interface Mirror<Row extends Identified, Document extends Identified> {
  collection: CollectionReference<Document>;
  /** Returns the document to store. */
  mergeRow(row: Row, stored: Document | undefined): Document;
  /** Returns what to keep of a document whose row is gone. Without it, the document is deleted. */
  retireDocument?(stored: Document): Document;
  /** The documents that a complete pull lists. Without it, the whole collection. */
  window?: { query: Query<Document>; includes(stored: Document): boolean };
  /** Whether the document holds a write that the CRM has not confirmed, and must be left alone. */
  isAwaitingCrm?(stored: Document, row: Row | undefined): boolean;
  buildNotices?(stored: Document, next: Document, row: Row | undefined): NoticeDraft[];
  /** Without it, each document is set or deleted and nothing else is written. */
  writeChanges?: (transaction: Transaction, changes: readonly DocumentChange<Document>[]) => void;
}

/** A pull of the whole center, made under the sync lease. */
export interface CenterPull extends Pick<OpenSyncIndex, 'index' | 'absorbedMarks'> {
  /** The database time before the CRM was asked. */
  time: Timestamp;
  /** Compare every row and document, whatever the fingerprints say. */
  isAudit: boolean;
}

/** A pull of one family has no index: it compares all its rows and removes nothing. */
export type Pull = Pick<CenterPull, 'time'> & Partial<CenterPull>;

interface Resolution<Document> {
  /** Undefined if the document must not exist. */
  next: Document | undefined;
  /** Undefined if the id leaves the index. */
  fingerprint: string | undefined;
}

function resolveDocument<Row extends Identified, Document extends Identified>(
  mirror: Mirror<Row, Document>,
  pull: Pull,
  snapshot: DocumentSnapshot<Document>,
  row: Row | undefined,
  previousFingerprint: string | undefined,
): Resolution<Document> {
  const stored = snapshot.data();
  const isNewerThanPull = snapshot.updateTime !== undefined && snapshot.updateTime > pull.time;
  if (stored && (isNewerThanPull || mirror.isAwaitingCrm?.(stored, row))) {
    return { next: stored, fingerprint: STALE_FINGERPRINT };
  }
  if (row) return { next: mirror.mergeRow(row, stored), fingerprint: computeFingerprint(row) };
  if (!stored || mirror.window?.includes(stored) === false) {
    return { next: stored, fingerprint: undefined };
  }
  if (previousFingerprint !== MISSING_FINGERPRINT) {
    return { next: stored, fingerprint: MISSING_FINGERPRINT };
  }
  return { next: mirror.retireDocument?.(stored), fingerprint: undefined };
}

/** Returns the documents that an audit compares. */
export async function readMirroredDocuments<Row extends Identified, Document extends Identified>(
  mirror: Mirror<Row, Document>,
): Promise<Document[]> {
  const documents: Document[] = [];
  for await (const snapshots of readPages(
    mirror.window?.query ?? mirror.collection,
    AUDIT_PAGE_SIZE,
  )) {
    documents.push(...snapshots.map(snapshot => snapshot.data()));
  }
  return documents;
}

function findChangedRowIds(
  rows: ReadonlyMap<string, Identified>,
  fingerprints: Fingerprints,
): string[] {
  return union([...rows.keys()], Object.keys(fingerprints)).filter(
    id => !rows.has(id) || fingerprints[id] !== computeFingerprint(rows.get(id)),
  );
}

function findDifferingDocumentIds<Row extends Identified, Document extends Identified>(
  mirror: Mirror<Row, Document>,
  rows: ReadonlyMap<string, Row>,
  documents: readonly Document[],
): string[] {
  const storedDocuments = new Map(documents.map(document => [document.id, document]));
  return union([...rows.keys()], [...storedDocuments.keys()]).filter(id => {
    const row = rows.get(id);
    const stored = storedDocuments.get(id);
    const expected = row ? mirror.mergeRow(row, stored) : stored && mirror.retireDocument?.(stored);
    return !isEqual(stored, expected);
  });
}

function writeDocuments<Document>(
  transaction: Transaction,
  changes: readonly DocumentChange<Document>[],
): void {
  for (const { reference, next } of changes) {
    if (next) transaction.set(reference, next);
    else transaction.delete(reference);
  }
}

/**
 * Brings a collection in line with `pulledRows`, reading only the documents whose rows changed
 * and writing only those that differ. Returns the ids that it compared.
 * `auditedDocuments` is the result of `readMirroredDocuments`, if an audit has it already.
 */
export async function applyMirror<Row extends Identified, Document extends Identified>(
  context: Context,
  mirror: Mirror<Row, Document>,
  pulledRows: readonly Row[],
  pull: Pull,
  auditedDocuments?: readonly Document[],
): Promise<Set<string>> {
  const { writeChanges = writeDocuments } = mirror;
  const rows = new Map(pulledRows.map(row => [row.id, row]));
  const fingerprints = pull.index ? (pull.index.fingerprints[mirror.collection.id] ??= {}) : {};
  const differingIds = pull.isAudit
    ? findDifferingDocumentIds(
        mirror,
        rows,
        auditedDocuments ?? (await readMirroredDocuments(mirror)),
      )
    : [];
  // Sorting keeps the bookings of one child together, so that few transactions write its activity.
  const ids = union(findChangedRowIds(rows, fingerprints), differingIds).sort();

  async function applyChunk(chunkIds: string[]): Promise<void> {
    const committed = await context.db.runTransaction(async transaction => {
      const snapshots = await transaction.getAll(...chunkIds.map(id => mirror.collection.doc(id)));
      const resolutions = snapshots.map(snapshot => ({
        reference: snapshot.ref,
        stored: snapshot.data(),
        ...resolveDocument(
          mirror,
          pull,
          snapshot,
          rows.get(snapshot.id),
          fingerprints[snapshot.id],
        ),
      }));

      const changes = resolutions.filter(({ stored, next }) => !isEqual(stored, next));
      writeChanges(transaction, changes);
      for (const { reference, stored, next } of changes) {
        const notices =
          stored && next && mirror.buildNotices?.(stored, next, rows.get(reference.id));
        notices?.forEach(notice => addNotice(context, transaction, notice));
      }
      // The index is saved only at the end of a sync, so an interrupted one must leave a trace.
      const references = changes.map(({ reference }) => reference);
      return {
        resolutions,
        mark: changes.length > 0 && addSyncMark(context, transaction, references),
      };
    });

    if (committed.mark) pull.absorbedMarks?.push(committed.mark);
    for (const { reference, fingerprint } of committed.resolutions) {
      if (fingerprint) fingerprints[reference.id] = fingerprint;
      else delete fingerprints[reference.id];
    }
  }

  await forEachAsync(chunk(ids, DOCUMENTS_PER_TRANSACTION), applyChunk, {
    concurrency: TRANSACTION_CONCURRENCY,
  });
  return new Set(ids);
}
