import type { WriteBatch } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import { encodeFields } from '../../database/converter';

/** The document keeps its `crmId`, which stops sync from importing it again. */
export function archiveChild({ db }: Context, batch: WriteBatch, childId: string): void {
  batch.update(
    db.collection('children').doc(childId),
    encodeFields({ isArchived: true, areNotesShared: false }),
  );
  batch.delete(db.collection('passes').doc(childId));
}
