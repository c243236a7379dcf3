import type { User } from '../../../../domain/auth/user';
import type { Context } from '../../context';
import { readQuery, readRequiredDocument } from '../../database/reads';
import type { CrmFamily } from '../../gateways/crm/schemas';
import { GatewayError } from '../../gateways/gatewayError';
import { readDatabaseTime } from '../sync/databaseTime';
import { findUnsentEdits, toCrmChild, type FamilyEdits } from './mergeFamily';
import { reconcileFamily, type LinkedFamily } from './reconcileFamily';

/** Returns the CRM family that `user` owns or, if there is none, the one that lists their number. */
export async function fetchCrmFamily(context: Context, user: User): Promise<CrmFamily | null> {
  if (!user.crmId) return (await context.crm.call('lookUpPhone', { phone: user.phone })).family;
  const families = await context.crm.listAll('listFamilies', { familyId: user.crmId });
  return families.find(({ id }) => id === user.crmId) ?? null;
}

async function saveFamily(
  context: Context,
  owner: User,
  edits: FamilyEdits,
): Promise<LinkedFamily | undefined> {
  const pullTime = await readDatabaseTime(context);
  const saved = await context.crm.call('saveFamily', {
    id: owner.crmId,
    reference: owner.id,
    phone: owner.phone,
    ...edits,
  });
  return reconcileFamily(context, saved, [owner.id], pullTime);
}

/** Sends the parent's unsent edits, if there are any. Returns the family as it then stands. */
export async function pushFamilyEdits(
  context: Context,
  family: LinkedFamily,
): Promise<LinkedFamily> {
  const edits = findUnsentEdits(family, family.link.base);
  return (edits && (await saveFamily(context, family.owner, edits))) ?? family;
}

/** Creates the owner's family and children in the CRM, after matching any that the desk has entered. */
async function createMissingRecords(
  context: Context,
  ownerId: string,
): Promise<LinkedFamily | undefined> {
  const [owner, pullTime] = await Promise.all([
    readRequiredDocument(context.db.collection('users').doc(ownerId)),
    readDatabaseTime(context),
  ]);
  const crmFamily = await fetchCrmFamily(context, owner);
  const linked = crmFamily && (await reconcileFamily(context, crmFamily, [ownerId], pullTime));
  if (linked?.owner.id === ownerId) return pushFamilyEdits(context, linked);

  const children = await readQuery(
    context.db.collection('children').where('parentId', '==', ownerId),
  );
  const { name, email } = owner;
  return saveFamily(context, owner, {
    name,
    email,
    children: children.filter(child => !child.isArchived).map(toCrmChild),
  });
}

/** Returns the child's CRM id, saving the family to the CRM first if it has none. */
export async function ensureChildInCrm(context: Context, childId: string): Promise<string> {
  const child = await readRequiredDocument(context.db.collection('children').doc(childId));
  if (child.crmId) return child.crmId;

  const family = await createMissingRecords(context, child.parentId);
  const crmId = family?.children.find(({ id }) => id === childId)?.crmId;
  if (!crmId) throw new GatewayError('crm.saveFamily', `no CRM id for childId=${childId}`);
  return crmId;
}
