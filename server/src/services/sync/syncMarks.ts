import type { DocumentReference } from 'firebase-admin/firestore';
import type { Context } from '../../context';
import type { Writer } from '../../database/database';

/**
 * Makes the next sync compare `references` with the CRM even if the CRM's rows look unchanged.
 * Every write to a synced document from outside the sync needs one, in the same commit.
 */
export function addSyncMark(
  context: Context,
  writer: Writer,
  references: readonly DocumentReference<unknown>[],
): DocumentReference<unknown> {
  const mark = context.db.collection('syncMarks').doc();
  writer.set(mark, { paths: references.map(({ path }) => path) });
  return mark;
}

export async function saveSyncMark(
  context: Context,
  references: readonly DocumentReference<unknown>[],
): Promise<void> {
  const batch = context.db.batch();
  addSyncMark(context, batch, references);
  await batch.commit();
}
