import type { FunctionInput } from '../../../../domain/contract';
import type { Language } from '../../../../domain/language';
import type { Package } from '../../../../domain/membership/membership';
import type { PurchaseContact } from '../../../../domain/payment/purchaseContact';
import type { RateLimit } from '../../../../domain/rateLimit';
import { Refusal } from '../../../../domain/refusal';
import { HOUR_MS } from '../../../../domain/time';
import type { Context } from '../../context';
import { readDocument } from '../../database/reads';
import { readCallerUser, type Caller } from '../auth/access';
import { runWithChildLock, type ChildLock } from '../crmQueue/childLock';
import { requireFamilyChild } from '../family/childAccess';
import { addRateLimitEvent } from '../rateLimit';

const PURCHASE_LIMITS: readonly RateLimit[] = [{ maxCount: 60, windowMs: HOUR_MS }];

export interface Purchase {
  membershipPackage: Package;
  buyer: PurchaseContact & { parentId: string; childId: string };
  language: Language;
}

/** Checks the child, the package and the caller's rate limit, then runs `plan` under the child's lock. */
export async function runPurchase<T>(
  context: Context,
  { childId, packageId }: FunctionInput<'createInvoice'>,
  caller: Caller,
  plan: (lock: ChildLock, purchase: Purchase) => Promise<T>,
): Promise<T> {
  const [user, membershipPackage] = await Promise.all([
    readCallerUser(context, caller),
    readDocument(context.db.collection('packages').doc(packageId)),
  ]);
  if (!membershipPackage) throw new Refusal('package_not_found');

  const { result } = await runWithChildLock(context, childId, async lock => {
    const child = await requireFamilyChild(context, caller, lock.record.child);
    await addRateLimitEvent(context, lock.batch, `purchase_${user.id}`, PURCHASE_LIMITS);
    return plan(lock, {
      membershipPackage,
      buyer: {
        parentId: child.parentId,
        childId,
        childName: child.name,
        contactId: user.id,
        contactName: user.name,
        contactPhone: user.phone,
      },
      language: user.language,
    });
  });
  return result;
}
