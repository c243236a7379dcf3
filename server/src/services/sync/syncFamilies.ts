import { forEachAsync, invert, partition } from 'es-toolkit';
import type { Context } from '../../context';
import type { CrmFamily } from '../../gateways/crm/schemas';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import { pushFamilyEdits } from '../family/pushFamily';
import { reconcileFamily } from '../family/reconcileFamily';
import { unlinkFamily } from '../family/unlinkFamily';
import type { LinkedChildren } from './crmRows';
import { computeFingerprint, MISSING_FINGERPRINT, STALE_FINGERPRINT } from './fingerprints';
import type { CenterPull } from './mirror';
import { getLinkedChildren, pullFamilyActivity } from './pullFamily';
import type { IndexedFamily, SyncIndex } from './syncIndex';

const FAMILY_CONCURRENCY = 5;

/** Unlinks the families that two pulls in a row lack. Returns the uids of their adults. */
async function unlinkMissingFamilies(
  context: Context,
  index: SyncIndex,
  listedIds: ReadonlySet<string>,
): Promise<string[]> {
  const freedUserIds: string[] = [];
  for (const [familyId, family] of Object.entries(index.families)) {
    if (listedIds.has(familyId)) continue;
    const isAccountDeleted = !index.phones[family.ownerId];
    if (family.fingerprint === MISSING_FINGERPRINT || isAccountDeleted) {
      freedUserIds.push(...(await unlinkFamily(context, familyId)));
      delete index.families[familyId];
    } else family.fingerprint = MISSING_FINGERPRINT;
  }
  return freedUserIds;
}

async function syncFamily(
  context: Context,
  crmFamily: CrmFamily,
  userIds: readonly string[],
  { index, time, isAudit }: CenterPull,
): Promise<void> {
  const previous = index.families[crmFamily.id];
  if (!previous && userIds.length === 0) return;
  const fingerprint = computeFingerprint([crmFamily, userIds]);
  if (previous?.fingerprint === fingerprint && !isAudit) return;

  const family = await reconcileFamily(context, crmFamily, userIds, time);
  if (!family) {
    delete index.families[crmFamily.id];
    return;
  }
  const indexed: IndexedFamily = {
    fingerprint: STALE_FINGERPRINT,
    ownerId: family.owner.id,
    children: Object.fromEntries(getLinkedChildren(family)),
  };
  index.families[crmFamily.id] = indexed;

  const pushedFamily = await pushFamilyEdits(context, family);
  if (!pushedFamily.link.hasHistory) await pullFamilyActivity(context, pushedFamily);
  // A child that another family still has is claimed by a later sync.
  if (crmFamily.children.every(({ id }) => id in indexed.children)) {
    indexed.fingerprint = fingerprint;
  }
}

/** Reconciles the signed-in families that changed on either side. Returns every linked child. */
export async function syncFamilies(
  context: Context,
  crmFamilies: readonly CrmFamily[],
  pull: CenterPull,
): Promise<LinkedChildren> {
  const { index } = pull;
  const uidsByPhone = invert(index.phones);
  const listedIds = new Set(crmFamilies.map(({ id }) => id));
  const freedUserIds = await unlinkMissingFamilies(context, index, listedIds);

  await forEachAsync(
    crmFamilies,
    async crmFamily => {
      const userIds = crmFamily.phones.flatMap(phone => uidsByPhone[phone] ?? []);
      const indexed = index.families[crmFamily.id];
      if (indexed && userIds.some(id => freedUserIds.includes(id))) {
        indexed.fingerprint = STALE_FINGERPRINT;
      }

      // One family that the CRM rejects must not stop the others.
      const result = await catchGatewayError(syncFamily(context, crmFamily, userIds, pull));
      if (result instanceof GatewayError) {
        context.logger.warn('sync.familyDeferred', {
          familyId: crmFamily.id,
          error: result.message,
        });
      }
    },
    { concurrency: FAMILY_CONCURRENCY },
  );

  // A later entry replaces an earlier one, so a listed family takes precedence over a missing one.
  const [listed, missing] = partition(Object.entries(index.families), ([id]) => listedIds.has(id));
  return new Map([...missing, ...listed].flatMap(([, family]) => Object.entries(family.children)));
}
