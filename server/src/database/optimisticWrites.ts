import { GrpcStatus, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusal';
import { documentConverter } from './converter';

const MAX_ATTEMPTS = 30;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
];

/** A document changed between a read and the write that depends on it. */
export class ConflictError extends Error {}

/** Adds a write of `document` that fails the batch if it changed since `snapshot` was read. */
export function setIfUnchanged<T extends object>(
  batch: WriteBatch,
  snapshot: Pick<DocumentSnapshot<T>, 'ref' | 'updateTime'>,
  document: T,
): void {
  if (snapshot.updateTime) {
    batch.update(snapshot.ref, documentConverter.toFirestore(document), {
      lastUpdateTime: snapshot.updateTime,
    });
  } else {
    batch.create(snapshot.ref, document);
  }
}

/** Commits `batch` and throws `ConflictError` if a precondition failed. */
export async function commitOrConflict(batch: WriteBatch): ReturnType<WriteBatch['commit']> {
  try {
    return await batch.commit();
  } catch (error) {
    const isConflict =
      error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code);
    throw isConflict ? new ConflictError(error.message) : error;
  }
}

/**
 * Repeats a read-then-commit `operation` until it does not conflict. Unlike a
 * transaction it holds no locks, so concurrent callers never wait for a lock timeout.
 */
export async function retryOnConflict<T>(operation: () => Promise<T>): Promise<T> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof ConflictError)) throw error;
    }
  }
  throw new Refusal('busy');
}
