import { createHash } from 'node:crypto';
import { Router } from 'express';
import { DEV_CLICK } from '../devSettings';

/** The state of Click's Merchant API, of which the server uses only reversals. */
export class FakeClickApi {
  fault: 'none' | 'down' | 'refuse' = 'none';
  reversedPaydocIds: string[] = [];
}

function isAuthorized(authHeader = ''): boolean {
  const [userId, digest, timestamp] = authHeader.split(':');
  const expectedDigest = createHash('sha1')
    .update(`${timestamp}${DEV_CLICK.secretKey}`)
    .digest('hex');
  return userId === DEV_CLICK.merchantUserId && digest === expectedDigest;
}

export function createClickApiRouter(api: FakeClickApi): Router {
  return Router().delete('/payment/reversal/:serviceId/:paydocId', (request, response) => {
    const { serviceId, paydocId } = request.params;
    if (api.fault === 'down') return response.sendStatus(503);
    if (serviceId !== DEV_CLICK.serviceId || !isAuthorized(request.get('Auth'))) {
      return response.sendStatus(401);
    }
    if (api.fault === 'refuse' || api.reversedPaydocIds.includes(paydocId)) {
      return response.json({ error_code: -1, error_note: 'Not reversible' });
    }

    api.reversedPaydocIds.push(paydocId);
    return response.json({ error_code: 0, error_note: 'Success', payment_id: Number(paydocId) });
  });
}
