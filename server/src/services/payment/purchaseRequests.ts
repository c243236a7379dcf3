import type { FunctionInput, FunctionOutput } from '../../../../domain/contract';
import { Refusal } from '../../../../domain/refusal';
import type { Context } from '../../context';
import { commitOrConflict, retryOnConflict, setIfUnchanged } from '../../database/optimisticWrites';
import { catchGatewayError, GatewayError } from '../../gateways/gatewayError';
import type { Caller } from '../auth/access';
import { addNotice } from '../notice/notices';
import { refreshFamily } from '../sync/refreshForCaller';
import { readOpenRequests } from './paymentReads';
import { runPurchase } from './purchase';

/** Keeps one open request per child and package. */
export function requestPurchase(
  context: Context,
  input: FunctionInput<'requestPurchase'>,
  caller: Caller,
): Promise<FunctionOutput<'requestPurchase'>> {
  return runPurchase(context, input, caller, async (lock, purchase) => {
    const { id: packageId, title, price } = purchase.membershipPackage;
    const openRequests = await readOpenRequests(context, input.childId);
    const existing = openRequests.find(
      request => request.packageId === packageId && request.parentId === purchase.buyer.parentId,
    );
    if (existing) return { requestId: existing.id };

    const reference = context.db.collection('purchaseRequests').doc();
    lock.batch.create(reference, {
      id: reference.id,
      ...purchase.buyer,
      packageId,
      packageTitle: title,
      price,
      status: 'open',
      staffNote: null,
      createdAt: lock.now,
    });
    return { requestId: reference.id };
  });
}

/** Marks the request done and notifies its family. Returns the family's id. */
async function closeRequest(
  context: Context,
  requestId: string,
  staffNote: string,
): Promise<string> {
  const snapshot = await context.db.collection('purchaseRequests').doc(requestId).get();
  const request = snapshot.data();
  const isRepeat = request?.status === 'done' && request.staffNote === staffNote;
  if (isRepeat) return request.parentId;
  if (request?.status !== 'open') throw new Refusal('request_closed');

  const { parentId, childId, packageTitle } = request;
  const batch = context.db.batch();
  setIfUnchanged(batch, snapshot, { ...request, status: 'done', staffNote });
  addNotice(context, batch, {
    id: `request_answered_${requestId}`,
    kind: 'request_answered',
    parentId,
    childId,
    packageTitle,
    staffNote,
  });
  await commitOrConflict(batch);
  return parentId;
}

/** Grants no membership: staff enter the sale in the CRM, and this pulls it from there. */
export async function completePurchaseRequest(
  context: Context,
  { requestId, note }: FunctionInput<'completePurchaseRequest'>,
): Promise<void> {
  const parentId = await retryOnConflict(() => closeRequest(context, requestId, note));
  const result = await catchGatewayError(refreshFamily(context, parentId));
  if (result instanceof GatewayError) {
    context.logger.warn('purchaseRequest.familyPullDeferred', { requestId, error: result.message });
  }
}
