import type { Timestamp } from 'firebase-admin/firestore';
import { SYNC_STATUS_ID } from '../../../../domain/schedule/session';
import type { Context } from '../../context';

/**
 * Returns Firestore's own clock. Read it before asking the CRM: a document with a later
 * `updateTime` is newer than the CRM's answer and must not be overwritten by it.
 */
export async function readDatabaseTime(context: Context): Promise<Timestamp> {
  return (await context.db.collection('syncStatus').doc(SYNC_STATUS_ID).get()).readTime;
}
