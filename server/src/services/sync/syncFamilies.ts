import { forEachAsync, invert, sortBy } from 'es-toolkit';
import type { Context } from '../../context';
import type { CrmFamily } from '../../gateways/crm/schemas';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import { pushFamilyEdits } from '../family/pushFamily';
import { reconcileFamily, type LinkedFamily } from '../family/reconcileFamily';
import type { LinkedChildren } from './crmRows';
import { computeFingerprint, STALE_FINGERPRINT } from './fingerprints';
import type { CenterPull } from './mirror';
import { getLinkedChildren, pullFamilyActivity } from './pullFamily';

const FAMILY_CONCURRENCY = 5;

async function exchangeWithCrm(context: Context, family: LinkedFamily): Promise<void> {
  const pushedFamily = await pushFamilyEdits(context, family);
  if (!pushedFamily.link.hasHistory) await pullFamilyActivity(context, pushedFamily);
}

/** Reconciles the signed-in families that changed on either side. Returns every linked child. */
export async function syncFamilies(
  context: Context,
  crmFamilies: readonly CrmFamily[],
  { index, time, isAudit }: CenterPull,
): Promise<LinkedChildren> {
  const uidsByPhone = invert(index.phones);

  async function syncFamily(crmFamily: CrmFamily): Promise<void> {
    const userIds = crmFamily.phones.flatMap(phone => uidsByPhone[phone] ?? []);
    const indexed = index.families[crmFamily.id];
    if (!indexed && userIds.length === 0) return;
    const fingerprint = computeFingerprint([crmFamily, userIds]);
    if (indexed?.fingerprint === fingerprint && !isAudit) return;

    const family = await reconcileFamily(context, crmFamily, userIds, time);
    if (!family) {
      delete index.families[crmFamily.id];
      return;
    }
    // One family that the CRM rejects must not stop the others.
    const result = await catchGatewayError(exchangeWithCrm(context, family));
    const hasFailed = result instanceof GatewayError;
    if (hasFailed) {
      context.logger.warn('sync.familyDeferred', { uid: family.owner.id, error: result.message });
    }
    index.families[crmFamily.id] = {
      fingerprint: hasFailed ? STALE_FINGERPRINT : fingerprint,
      ownerId: family.owner.id,
      children: Object.fromEntries(getLinkedChildren(family)),
    };
  }

  await forEachAsync(crmFamilies, syncFamily, { concurrency: FAMILY_CONCURRENCY });
  // A family that the desk merged into another is no longer listed, so its links must come first and lose.
  const listedIds = new Set(crmFamilies.map(({ id }) => id));
  const families = sortBy(Object.entries(index.families), [([id]) => listedIds.has(id)]);
  return new Map(families.flatMap(([, family]) => Object.entries(family.children)));
}
