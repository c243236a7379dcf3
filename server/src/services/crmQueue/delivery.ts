import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import type { SessionRefusals } from '../../../../domain/booking/series';
import type { CrmRequest } from '../../database/serverCollections';

/** A queued write on its way to the CRM. */
export interface Delivery<Kind extends CrmRequest['kind']> {
  write: Extract<CrmRequest, { kind: Kind }> & { reference: string };
  childId: string;
  parentId: string;
  crmChildId: string;
  /** True if no caller is waiting for the outcome, so a refusal needs a notice. */
  isDeferred: boolean;
}

/** The CRM's answer to a write, ready to be stored. */
export interface Settlement {
  refusals?: SessionRefusals;
  /** Adds the answer to `batch`. Returns the synced documents that it changes. */
  addWrites(batch: WriteBatch): DocumentReference<unknown>[];
}
